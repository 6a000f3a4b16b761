import { readdirSync, readFileSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';

import { CONTENT_TYPE_NAMES, type ContentType } from '@/core/content/contentTypes';

const MAX_FILE_BYTES = 4_000_000;

export interface ContentFile {
  path: string;
  type: ContentType;
  entries: readonly unknown[];
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new Error('The encoding is not UTF-8; save the file as UTF-8', { cause });
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    const reason = (cause as SyntaxError).message
      .replace(
        /at position (\d+).*/,
        (_, index: string) => `on line ${text.slice(0, Number(index)).split('\n').length}`,
      )
      .replace(/\s+/g, ' ');
    throw new Error(`Invalid JSON: ${reason}`, { cause });
  }
}

function readContentFile(path: string): ContentFile {
  const type = CONTENT_TYPE_NAMES.find((name) => `${name}.json` === basename(path));
  if (!type)
    throw new Error(
      `Expected one of the file names ${CONTENT_TYPE_NAMES.map((name) => `${name}.json`).join(', ')}`,
    );
  const { size: sizeBytes } = statSync(path);
  if (sizeBytes > MAX_FILE_BYTES)
    throw new Error(`The file has ${sizeBytes} bytes; the limit is ${MAX_FILE_BYTES}`);
  const entries = parseJson(decodeText(readFileSync(path)));
  if (!Array.isArray(entries)) throw new Error('Expected an array of entries');
  return { path, type, entries };
}

/** Reads one `<type>.json`, or each JSON file of a directory. The error lists every file that is unreadable. */
export function readContentFiles(path: string): ContentFile[] {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats) throw new Error(`${path}: No such file or directory`);
  const filePaths = stats.isDirectory()
    ? readdirSync(path)
        .filter((name) => /^[^.].*\.json$/i.test(name))
        .map((name) => join(path, name))
    : [path];
  if (filePaths.length === 0) throw new Error(`${path}: The directory has no JSON file`);

  const errorLines: string[] = [];
  const files = filePaths.flatMap((filePath) => {
    try {
      return [readContentFile(filePath)];
    } catch (error) {
      errorLines.push(`${filePath}: ${(error as Error).message}`);
      return [];
    }
  });
  if (errorLines.length > 0) throw new Error(errorLines.join('\n'));
  return files;
}
