export * from './apiClient';
export * from './apiError';
