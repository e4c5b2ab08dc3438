export * from './http/http-api.ts';
export type { Reply } from './http/reply.ts';
