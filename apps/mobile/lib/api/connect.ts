import { createHttpApi } from '@dogear/client';
import type { DogearApi } from '@dogear/domain';
import { sendPicture } from '@/lib/pictures/kept-pictures';
import { cachingOwnPictures } from '@/lib/pictures/own-pictures';

export type Connect = (server: { serverUrl: string; token: () => string | null }) => DogearApi;

export const connectToServer: Connect = (server) =>
  cachingOwnPictures(createHttpApi({ ...server, sendFile: sendPicture }), server.serverUrl);
