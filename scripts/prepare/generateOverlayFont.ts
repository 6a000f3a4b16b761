import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import subsetFont from 'subset-font';

import moves from '@/content/moves.json';

import { GENERATED_DIRECTORY, PACKAGES_DIRECTORY, PROJECT_DIRECTORY } from './paths';

const SOURCE_FONT_PATH = join(
  PACKAGES_DIRECTORY,
  '@expo-google-fonts/noto-sans-sc/900Black/NotoSansSC_900Black.ttf',
);

const LOCALE_DIRECTORY = join(PROJECT_DIRECTORY, 'assets/locales/zh-CN');
const PRINTABLE_ASCII = String.fromCharCode(...Array.from({ length: 95 }, (_, index) => 32 + index));

/** Keeps only the characters of the Chinese translations and move names, for text that games draw. */
export async function generateOverlayFont(): Promise<void> {
  const fileNames = (await readdir(LOCALE_DIRECTORY)).filter((fileName) => fileName.endsWith('.json'));
  const texts = await Promise.all(
    fileNames.map((fileName) => readFile(join(LOCALE_DIRECTORY, fileName), 'utf8')),
  );
  texts.push(...moves.map(({ name }) => name['zh-CN']));
  const font = await subsetFont(await readFile(SOURCE_FONT_PATH), PRINTABLE_ASCII + texts.join(''), {
    targetFormat: 'sfnt',
  });
  await writeFile(join(GENERATED_DIRECTORY, 'overlay-cjk.ttf'), font);
}
