/** An installed app is on the phone already. */
export function keepAppOnDevice(): void {}
