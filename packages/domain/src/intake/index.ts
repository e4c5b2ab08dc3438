export * from './draft-rules.ts';
export * from './progress.ts';
