export * from './run-rules.ts';
export * from './run-view.ts';
export * from './run.ts';
