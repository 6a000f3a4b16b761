export function createVerticalGradient(topY, bottomY, colors) {
  return { type: 'linear', from: { x: 0, y: topY }, to: { x: 0, y: bottomY }, colors };
}
