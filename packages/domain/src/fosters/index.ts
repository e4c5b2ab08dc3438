export * from './foster.ts';
