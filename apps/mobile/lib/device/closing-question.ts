/** A phone closes an app without letting it ask. */
export const askBeforeClosing = (_hasTyping: () => boolean) => () => {};
