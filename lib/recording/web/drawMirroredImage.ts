export function drawMirroredImage(context, image, rect) {
  context.save();
  context.globalAlpha = 1;
  context.scale(-1, 1);
  context.drawImage(image, -rect.x - rect.width, rect.y, rect.width, rect.height);
  context.restore();
}
