export * from './run-rules.ts';
export * from './run.ts';
