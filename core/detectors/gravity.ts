/** Gravitational acceleration in body heights per second squared, for a stature of 1.7 m. */
export const GRAVITY = 9.81 / 1.7;
