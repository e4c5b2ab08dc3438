export type { SampleCall, SampleDog, SampleRescue } from './calls.ts';
export { playRescue } from './play.ts';
export { sampleRescue, type SampleOptions } from './rescue.ts';
export { jpegUri, registerAs, serverAt } from './sign-up.ts';
