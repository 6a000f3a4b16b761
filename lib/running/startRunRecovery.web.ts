/** A browser has no step history, so `recoverSession` saves a run as it was at its checkpoint. */
export async function startRunRecovery(): Promise<void> {}
