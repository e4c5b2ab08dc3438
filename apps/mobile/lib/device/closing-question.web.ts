/** Has the browser ask before a reload or a closed tab drops typing. Returns how to stop. */
export function askBeforeClosing(hasTyping: () => boolean) {
  const ask = (event: Event) => hasTyping() && event.preventDefault();
  addEventListener('beforeunload', ask);
  return () => removeEventListener('beforeunload', ask);
}
