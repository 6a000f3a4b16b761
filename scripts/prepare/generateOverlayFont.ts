import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import subsetFont from 'subset-font';

import { GENERATED_DIRECTORY, PACKAGES_DIRECTORY, PROJECT_DIRECTORY } from './paths';

const SOURCE_FONT_PATH = join(
  PACKAGES_DIRECTORY,
  '@expo-google-fonts/noto-sans-sc/900Black/NotoSansSC_900Black.ttf',
);

const LOCALE_DIRECTORY = join(PROJECT_DIRECTORY, 'assets/locales/zh-CN');
const PRINTABLE_ASCII = String.fromCharCode(...Array.from({ length: 95 }, (_, index) => 32 + index));

/** Returns the 6,763 hanzi of GB 2312, whose lead bytes are 0xb0–0xf7 and trail bytes 0xa1–0xfe. */
function getCommonHanzi(): string {
  const bytes: number[] = [];
  for (let leadByte = 0xb0; leadByte <= 0xf7; leadByte++) {
    for (let trailByte = 0xa1; trailByte <= 0xfe; trailByte++) bytes.push(leadByte, trailByte);
  }
  return new TextDecoder('gbk').decode(Uint8Array.from(bytes));
}

/**
 * Skia's `drawText` has no fallback font. The subset therefore covers common characters besides the translations,
 * for the names of moves that an operator publishes after the release.
 */
export async function generateOverlayFont(): Promise<void> {
  const fileNames = (await readdir(LOCALE_DIRECTORY)).filter((fileName) => fileName.endsWith('.json'));
  const texts = await Promise.all(
    fileNames.map((fileName) => readFile(join(LOCALE_DIRECTORY, fileName), 'utf8')),
  );
  texts.push(getCommonHanzi());
  const font = await subsetFont(await readFile(SOURCE_FONT_PATH), PRINTABLE_ASCII + texts.join(''), {
    targetFormat: 'sfnt',
  });
  await writeFile(join(GENERATED_DIRECTORY, 'overlay-cjk.ttf'), font);
}
