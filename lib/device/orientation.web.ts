/** A browser tab cannot lock its orientation, so layouts follow the window. */
export async function lockOrientation(_orientation: 'portrait' | 'landscape' | 'any'): Promise<void> {}
