/** A phone runs one copy of the app, which is never displaced. */
export async function claimSoleUse(_onDisplaced: () => void): Promise<void> {}
