let holding = false;

/** Tabs share one queue and one copy, so the newest takes over from the others. */
export async function claimSoleUse(onDisplaced: () => void): Promise<void> {
  if (holding) return;
  holding = true;
  await new Promise<void>((claimed) => {
    const holdForever = () => new Promise(() => claimed());
    navigator.locks.request('dogear', { steal: true }, holdForever).catch(() => {
      holding = false;
      onDisplaced();
    });
  });
}
