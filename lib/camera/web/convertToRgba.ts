const canvas = new OffscreenCanvas(1, 1);
const context = canvas.getContext('2d', { willReadFrequently: true })!;

/** Closes `frame` and returns an RGBA copy. Safari's `VideoFrame.copyTo` cannot convert formats itself. */
export function convertToRgba(frame: VideoFrame): VideoFrame {
  const { displayWidth: width, displayHeight: height, timestamp } = frame;
  if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, { width, height });
  context.drawImage(frame, 0, 0);
  frame.close();
  const { data } = context.getImageData(0, 0, width, height);
  return new VideoFrame(data, { format: 'RGBA', codedWidth: width, codedHeight: height, timestamp });
}
