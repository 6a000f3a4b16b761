const THUMBNAIL_SCALE = 0.4;

export function createThumbnail(source: HTMLCanvasElement): Promise<Blob> {
  const canvas = new OffscreenCanvas(source.width * THUMBNAIL_SCALE, source.height * THUMBNAIL_SCALE);
  const context = canvas.getContext('2d')!;
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
}
