import type { DogFile } from '@dogear/domain';

export const DocumentsSection = (_: { file: DogFile }) => null;
