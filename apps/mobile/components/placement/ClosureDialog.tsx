import type { DogFile } from '@dogear/domain';

export const ClosureDialog = (_: { file: DogFile; onClose: () => void }) => null;
