import * as fc from 'fast-check';

import { previewRestore, serializeBackup } from '@/store/backup';
import { createStores, loadStores } from '@/store/stores';

import { createStoredValues } from '../../dev/sampleProjects';
import { NEXT_PAYLOAD } from '../../dev/servers/fakeApi';
import { documentsArbitrary } from '../support/arbitraries';
import { buildDocument, buildOrder, buildSowing } from '../support/builders';
import { createFakeServices, createPickedFile } from '../support/fakeServices';

const DOCUMENT = buildDocument();
const PROJECT_ID = DOCUMENT.project.id;

async function launchStores(services = createFakeServices(createStoredValues([DOCUMENT]))) {
  const stores = createStores(services);
  await loadStores(stores);
  return { services, stores, getState: stores.projects.getState };
}

test('concurrent saves to one project keep both records', async () => {
  const { getState } = await launchStores();

  await Promise.all([
    getState().addRecord(PROJECT_ID, buildOrder()),
    getState().addRecord(PROJECT_ID, buildSowing()),
  ]);

  expect(getState().documents[0]?.records.map(({ step }) => step)).toEqual(['order', 'sowing']);
});

test('a failed write leaves the state unchanged', async () => {
  const { services, getState } = await launchStores();
  services.storage.setItem.mockRejectedValue(new Error('SQLITE_FULL'));

  await expect(getState().addRecord(PROJECT_ID, buildOrder())).rejects.toThrow('SQLITE_FULL');

  expect(getState().documents).toEqual([DOCUMENT]);
});

test('a save that follows a deletion does not bring the project back', async () => {
  const { services, getState } = await launchStores();

  await Promise.allSettled([
    getState().deleteProject(PROJECT_ID),
    getState().addRecord(PROJECT_ID, buildOrder()),
  ]);

  expect(await services.storage.getAllKeys()).toEqual([]);
});

test('deleting a project removes its draft', async () => {
  const { services, stores, getState } = await launchStores();
  await stores.drafts.save(PROJECT_ID, {
    countDate: '2026-11-04',
    band: 'late',
    rowSpacingCm: '',
    counts: [],
  });

  await getState().deleteProject(PROJECT_ID);

  expect(await services.storage.getAllKeys()).toEqual([]);
});

test('a save rewrites the project’s snapshot and leaves older records as they were', async () => {
  const { services, stores, getState } = await launchStores();
  await getState().addRecord(PROJECT_ID, buildOrder());
  services.api.fetchReference.mockResolvedValue({ status: 'received', payload: NEXT_PAYLOAD });
  await stores.reference.getState().refresh();

  await getState().addRecord(PROJECT_ID, buildOrder());

  expect(getState().documents[0]).toMatchObject({
    project: { referenceSnapshot: { version: 2 } },
    records: [
      { inputSnapshot: { referenceVersion: 1 } },
      { inputSnapshot: { referenceVersion: 2 } },
    ],
  });
});

test('backup, wipe and restore returns the same projects', async () => {
  await fc.assert(
    fc.asyncProperty(documentsArbitrary, async (documents) => {
      const source = await launchStores(createFakeServices(createStoredValues(documents)));
      const file = createPickedFile(
        serializeBackup(source.getState().documents, '2026-10-01T10:00:00.000Z'),
      );
      const wiped = await launchStores(createFakeServices());

      const preview = await previewRestore(file, wiped.getState());
      if ('error' in preview) throw new Error(`previewRestore returned error=${preview.error}`);
      await wiped.getState().restore(preview.plan);

      expect((await launchStores(wiped.services)).getState().documents).toEqual(documents);
    }),
    { seed: 1, numRuns: 100 },
  );
});
