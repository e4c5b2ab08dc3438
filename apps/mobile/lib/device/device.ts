import type { Device } from '@dogear/client';
import { randomUUID } from 'expo-crypto';
import { dropPicture } from '@/lib/pictures/kept-pictures';
import { deviceStorage } from './storage';

export const newId = () => randomUUID();

export const device: Device = { storage: deviceStorage, now: () => new Date(), newId, dropPicture };
