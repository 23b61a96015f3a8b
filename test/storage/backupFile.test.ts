import { parseBackup, readBackup, serializeBackup } from '@/storage/backupFile';

import { buildCompleteDocument, buildDocument } from '../support/builders';

const CREATED_AT = '2026-10-01T10:00:00.000Z';
const DOCUMENT = buildCompleteDocument();
const TEXT = serializeBackup([DOCUMENT], CREATED_AT);

test('a backup that a Windows editor saved again is read', () => {
  const editedText = `\uFEFF${JSON.stringify(JSON.parse(TEXT), null, 2).replaceAll('\n', '\r\n')}\r\n`;

  expect(parseBackup(editedText)).toEqual({ createdAt: CREATED_AT, documents: [DOCUMENT] });
});

test.each([
  ['an empty file', '', 'notABackup'],
  ['a PDF', '%PDF-1.7', 'notABackup'],
  ['other JSON', '{"projects": []}', 'notABackup'],
  ['a truncated backup', TEXT.slice(0, -1), 'truncated'],
  ['a newer format', TEXT.replace('"schemaVersion":1', '"schemaVersion":2'), 'newerFormat'],
  ['an area of 0', TEXT.replace('"areaHa":10', '"areaHa":0'), 'invalidContent'],
  ['an impossible date', TEXT.replace('2026-10-14', '2026-02-30'), 'invalidContent'],
  ['a duplicate project', serializeBackup([DOCUMENT, DOCUMENT], CREATED_AT), 'invalidContent'],
  [
    'another project’s records',
    serializeBackup([{ ...buildDocument(), records: DOCUMENT.records }], CREATED_AT),
    'invalidContent',
  ],
])('%s gives its own error', (_name, text, error) => {
  expect(parseBackup(text)).toEqual({ error });
});

test('a file over 50 MB is refused without being read', async () => {
  const readText = jest.fn();

  expect(await readBackup({ sizeBytes: 50_000_001, readText })).toEqual({ error: 'tooLarge' });
  expect(readText).not.toHaveBeenCalled();
});

test('a failed read gives its own error', async () => {
  expect(
    await readBackup({ sizeBytes: 1, readText: () => Promise.reject(new Error('EACCES')) }),
  ).toEqual({ error: 'unreadable' });
});
