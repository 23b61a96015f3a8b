import { PROJECT_KEY_PREFIX } from '@/storage/keys';
import { ProjectTooLargeError, readProjects, writeProject } from '@/storage/projectRepository';

import appConfig from '../../app.json';
import { createMemoryStorage } from '../../dev/memoryStorage';
import { createLargeFarm, createStoredValues } from '../../dev/sampleProjects';
import { buildCompleteDocument, buildDocument } from '../support/builders';

const DOCUMENT = buildCompleteDocument();

test.each([
  ['malformed JSON', '{"schemaVersion":1,'],
  ['a newer schemaVersion', JSON.stringify({ ...DOCUMENT, schemaVersion: 2 })],
  [
    'an invalid record',
    JSON.stringify({ ...DOCUMENT, schemaVersion: 1, records: [{ step: 'order' }] }),
  ],
  ['another project’s id', JSON.stringify({ ...buildDocument(), schemaVersion: 1 })],
])('a value with %s is reported and left untouched, and the others load', async (_name, text) => {
  const otherDocument = buildDocument();
  const key = PROJECT_KEY_PREFIX + DOCUMENT.project.id;
  const values = createStoredValues([otherDocument]).set(key, text);

  const projects = await readProjects(createMemoryStorage(values));

  expect(projects).toEqual({ documents: [otherDocument], unreadableIds: [DOCUMENT.project.id] });
  expect(values.get(key)).toBe(text);
});

test('a project above 1.5 MB in UTF-8 is refused before it is written', async () => {
  const storage = createMemoryStorage();

  await expect(writeProject(storage, buildDocument({ name: 'é'.repeat(750_000) }))).rejects.toThrow(
    ProjectTooLargeError,
  );
  expect(await storage.getAllKeys()).toEqual([]);
});

test('500 projects of 40 records take under half of the configured Android limit', () => {
  const [, { megabytes }] = appConfig.expo.plugins.at(-1) as [string, { megabytes: number }];
  const values = [...createStoredValues(createLargeFarm(500, 40, 20)).values()];

  expect(Buffer.byteLength(values.join(''))).toBeLessThan((megabytes * 1_000_000) / 2);
});
