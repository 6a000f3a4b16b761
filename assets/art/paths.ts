export function createEllipsePath(
  centerX: number,
  centerY: number,
  radiusX: number,
  radiusY: number,
): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${centerX - radiusX} ${centerY}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
}

export function createCirclePath(centerX: number, centerY: number, radius: number): string {
  return createEllipsePath(centerX, centerY, radius, radius);
}

/** A four-pointed star with concave sides. */
export function createSparklePath(centerX: number, centerY: number, radius: number): string {
  const curve = `Q${centerX} ${centerY}`;
  return (
    `M${centerX} ${centerY - radius}${curve} ${centerX + radius} ${centerY}${curve} ${centerX} ${centerY + radius}` +
    `${curve} ${centerX - radius} ${centerY}${curve} ${centerX} ${centerY - radius}Z`
  );
}
