export * from './connection.ts';
export * from './partner-view.ts';
export * from './relation.ts';
