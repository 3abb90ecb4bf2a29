export { callApi } from './services/callApi';
export * from './services/session';
