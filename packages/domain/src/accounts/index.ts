export * from './account.ts';
export * from './rescue.ts';
export * from './states.ts';
export * from './team-rules.ts';
