/** A phone has no keyboard or hovering pointer; its simulated player follows the toolbar. */
export function connectInputDevices(): void {}
