import type { DogFile } from '@dogear/domain';

export const PhotoCarousel = (_: { file: DogFile }) => null;
