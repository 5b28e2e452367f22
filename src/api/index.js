export { API_ERROR_CODES, ApiError } from './ApiError';
export { createBackend } from './createBackend';
