import type { DogFile } from '@dogear/domain';

export const SummaryButton = (_: { file: DogFile }) => null;
