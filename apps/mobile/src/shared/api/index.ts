export * from './apiClient';
export * from './ApiError';
export * from './errorMessages';
export * from './httpTransport';
export * from './queryClient';
