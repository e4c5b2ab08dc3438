import type { DogFile } from '@dogear/domain';

export const SharingSwitch = (_: { file: DogFile }) => null;
