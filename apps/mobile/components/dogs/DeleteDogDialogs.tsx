import type { DogFile } from '@dogear/domain';

export const DeleteDogDialogs = (_: { file: DogFile; onClose: () => void }) => null;
