export * from './core';
export { TreeReminders } from './components/TreeReminders';
export { useReminderSchedule } from './hooks/useReminderSchedule';
export { useReminderTaps } from './hooks/useReminderTaps';
