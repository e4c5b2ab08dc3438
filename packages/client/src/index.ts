export * from './http/http-api.ts';
export type { Reply } from './http/reply.ts';
export { isDraftSave } from './offline/drafts.ts';
export type { Edit } from './offline/edit.ts';
export { openLocalRescue, type LocalRescue } from './offline/local-rescue.ts';
export type { Device } from './offline/phone.ts';
export { NewerStorage, oneAtATime, type DeviceStorage } from './offline/shelf.ts';
export type * from './offline/state.ts';
export type { NewUpload } from './offline/uploads.ts';
