import { expect, it, vi } from 'vitest';

import { createNodeRenderer } from '@/dev/rendering/nodeRenderer';

const RECT = { x: 0, y: 0, width: 16, height: 16 };
const CENTER = { x: 8, y: 8 };
const renderImage = await createNodeRenderer();
const renderPixels = (draw) => [...renderImage(RECT, draw).pixels];
const renderText = (text) => renderPixels((painter) => painter.drawText(text, CENTER, { size: 14 }));

it.each([0, -1])('draws nothing for a strokeWidth of %i, like the canvas painter', (strokeWidth) => {
  const pixels = renderPixels((painter) => painter.drawCircle(CENTER, 5, { stroke: '#ffffff', strokeWidth }));
  expect(Math.max(...pixels)).toBe(0);
});

it('renders a layer once, and applies the opacity of each use', () => {
  const fillRed = vi.fn((painter) => painter.drawRect(RECT, '#ff0000'));
  const getFirstPixel = (opacity) =>
    renderPixels((painter) =>
      painter.withTransform({ opacity }, () => painter.drawLayer('red', RECT, () => fillRed(painter))),
    ).slice(0, 4);
  expect(getFirstPixel(0.2)).toEqual([255, 0, 0, 51]);
  expect(getFirstPixel(1)).toEqual([255, 0, 0, 255]);
  expect(fillRed).toHaveBeenCalledOnce();
});

it.each([
  ['the symbols in scenes', '★·…×', '\u0e01'],
  ['hanzi that no translation contains', '犀髂腓', '\u9fa5'],
])('has glyphs for %s', (_, characters, missingCharacter) => {
  for (const character of characters)
    expect(renderText(character), character).not.toEqual(renderText(missingCharacter));
});
