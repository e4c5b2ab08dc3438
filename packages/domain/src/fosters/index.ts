export * from './foster.ts';
export * from './foster-homes.ts';
