import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import events from '@/content/events.json';
import { CONTENT_TYPE_NAMES } from '@/core/content/contentTypes';

import { describeChanges } from './describeChanges';
import { mergeContentFiles } from './mergeContentFiles';
import { parseCommand } from './parseCommand';
import { readContentFiles } from './readContentFiles';

const [event] = events;

function validateFile(name, content) {
  const directory = mkdtempSync(join(tmpdir(), 'hopcade-content-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  writeFileSync(join(directory, name), content);
  return mergeContentFiles({}, readContentFiles(directory));
}

test('content/ has one valid file per type', () => {
  expect(Object.keys(mergeContentFiles({}, readContentFiles('content'))).sort()).toEqual(
    [...CONTENT_TYPE_NAMES].sort(),
  );
});

test('a byte order mark and CRLF line endings are accepted', () => {
  const text = `\ufeff${JSON.stringify([event], null, 2).replaceAll('\n', '\r\n')}`;
  expect(validateFile('events.json', text)).toEqual({ events: [event] });
});

test.each([
  ['events.json: Invalid JSON', '[\n{"id": 1,}]'],
  ['events.json: Expected an array', '{}'],
  ['events.json: The encoding is not UTF-8', Buffer.from('\ufeff[]', 'utf16le')],
  ['the limit is 4000000', ' '.repeat(4_000_001)],
  ['the limit is 1000000', JSON.stringify(['x'.repeat(1_000_000)])],
  [
    'events.json: [0].endDate: Expected a date on or after',
    JSON.stringify([{ ...event, endDate: '2000-01-01' }]),
  ],
  ['events.json: [0].premum: Unknown field', JSON.stringify([{ ...event, premum: true }])],
  ['events.json: [1].id: Duplicate id', JSON.stringify([event, event])],
])('a file is refused with "%s"', (expectedMessage, content) => {
  expect(() => validateFile('events.json', content)).toThrow(expectedMessage);
});

test('a wrong path or file name is refused', () => {
  expect(() => readContentFiles('content/absent')).toThrow('No such file or directory');
  expect(() => validateFile('event.json', '[]')).toThrow('Expected one of the file names events.json');
  expect(() => validateFile('events.txt', '[]')).toThrow('The directory has no JSON file');
});

test('an entry that another type refers to cannot be withdrawn', () => {
  expect(() => validateFile('routines.json', '[]')).toThrow('plans.json (current version): [0].routineIds');
});

test('additions, edits, withdrawals and a new order are described', () => {
  const createEvent = (id, premium = false) => ({ ...event, id, premium });
  const previous = { events: [createEvent('a'), createEvent('b'), createEvent('c')] };
  const next = { events: [createEvent('b', true), createEvent('a'), createEvent('d')] };

  expect(describeChanges(previous, previous)).toEqual([]);
  expect(describeChanges(previous, next)).toEqual([
    'events: ~ b.premium: false -> true',
    'events: + d',
    'events: - c',
    'events: ~ order of entries',
  ]);
});

test.each([
  ['publish content --dry-run', { name: 'validate', path: 'content' }],
  ['publish content --emulator --dry-run', { name: 'publish', isDryRun: true, target: 'emulator' }],
  ['grant a --period Year --project p', { name: 'grant', period: 'year', target: { projectId: 'p' } }],
])('"%s" is parsed', (line, expected) => {
  expect(parseCommand(line.split(' '))).toMatchObject(expected);
});

test.each([
  ['publish content', 'either --project <id> or --emulator'],
  ['publish content --project p --emulator', 'either --project <id> or --emulator'],
  ['revoke a --emulator --dry-run', '--dry-run applies only to publish'],
  ['grant a --emulator --period week', 'one of month, quarter, year'],
  ['erase a --emulator', 'Usage'],
])('"%s" is refused', (line, expectedMessage) => {
  expect(() => parseCommand(line.split(' '))).toThrow(expectedMessage);
});
