import type { DogFile } from '@dogear/domain';

export const MedicalSection = (_: { file: DogFile }) => null;
