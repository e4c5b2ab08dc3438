export * from './account-endpoints.ts';
export * from './api.ts';
export * from './dog-endpoints.ts';
export * from './endpoint.ts';
export * from './network-endpoints.ts';
export * from './placement-endpoints.ts';
