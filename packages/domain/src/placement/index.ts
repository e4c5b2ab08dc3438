export * from './adopter.ts';
export * from './adoption-rules.ts';
export * from './application-rules.ts';
export * from './fostering-rules.ts';
export * from './history.ts';
export * from './move.ts';
export * from './placement-inputs.ts';
export * from './status-rules.ts';
