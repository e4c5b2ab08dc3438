import type { DogFile } from '@dogear/domain';

export const PlacementSection = (_: { file: DogFile }) => null;
