export * from './services/session';
