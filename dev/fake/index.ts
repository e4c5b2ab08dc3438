export { createFakeBackend, type FakeBackend, type FakeBackendOptions } from './backend.ts';
export type { Conditions, FakeDevice } from './device.ts';
