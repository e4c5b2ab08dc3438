export * from './document-rules.ts';
export * from './document.ts';
