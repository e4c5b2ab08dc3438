import { createHttpApi } from '@dogear/client';
import type { DogearApi } from '@dogear/domain';
import { sendPicture } from '@/lib/pictures/kept-pictures';

export type Connect = (server: { serverUrl: string; token: () => string | null }) => DogearApi;

export const connectToServer: Connect = (server) =>
  createHttpApi({ ...server, sendFile: sendPicture });
