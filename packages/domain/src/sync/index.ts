export * from './apply-dog-command.ts';
export * from './apply-foster-command.ts';
export * from './apply-run-command.ts';
export * from './command.ts';
export * from './kept-pictures.ts';
export * from './past-days.ts';
export * from './slot.ts';
export * from './sync-page.ts';
