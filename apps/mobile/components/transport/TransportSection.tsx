import type { DogFile } from '@dogear/domain';

export const TransportSection = (_: { file: DogFile }) => null;
