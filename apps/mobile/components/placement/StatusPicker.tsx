import type { DogFile } from '@dogear/domain';

export const StatusPicker = (_: { file: DogFile }) => null;
