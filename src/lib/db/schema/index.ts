export * from './drafts';
export * from './members';
export * from './photos';
export * from './reminders';
export * from './social';
export * from './syncState';
export * from './trees';
export * from './visits';
