export * from './answers.ts';
export * from './draft-rules.ts';
export * from './history-answers.ts';
export * from './littermates.ts';
export * from './profile-answers.ts';
export * from './progress.ts';
export * from './suggestions.ts';
export * from './wizard.ts';
