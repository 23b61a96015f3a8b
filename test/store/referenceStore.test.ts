import { createApiClient } from '@/services/apiClient';
import type { Services } from '@/services/types';
import { REFERENCE_KEY } from '@/storage/keys';
import { writeReference } from '@/storage/referenceRepository';
import { createReferenceStore } from '@/store/referenceStore';
import { BUNDLED_PAYLOAD } from '@/store/stores';

import { NEXT_PAYLOAD, startFakeApi } from '../../dev/servers/fakeApi';
import type { FakeServer } from '../../dev/servers/httpServer';
import { createFakeServices } from '../support/fakeServices';

const FETCHED_AT = '2026-09-01T00:00:00.000Z';

let server: FakeServer;
beforeAll(async () => {
  server = await startFakeApi();
});
afterAll(() => server.close());

async function loadStore(
  services: Services,
  scenario = 'current',
  bundledPayload = BUNDLED_PAYLOAD,
) {
  const store = createReferenceStore(
    { ...services, api: createApiClient(`${server.url}/${scenario}`) },
    bundledPayload,
  );
  await store.getState().load();
  return store;
}

test('a refreshed version is used after a restart', async () => {
  const services = createFakeServices();

  await (await loadStore(services, 'updated')).getState().refresh();

  expect((await loadStore(services)).getState().catalog.version).toBe(2);
});

test('a 304 reports the version as current', async () => {
  const store = await loadStore(createFakeServices());

  await store.getState().refresh();

  expect(store.getState().refreshStatus).toBe('current');
});

test.each(['lower-version', 'server-error', 'malformed-json', 'unknown-variety'])(
  '%s fails and keeps the cache',
  async (scenario) => {
    const services = createFakeServices();
    await writeReference(services.storage, { ...NEXT_PAYLOAD, version: 5 }, FETCHED_AT);
    const cachedText = await services.storage.getItem(REFERENCE_KEY);
    const store = await loadStore(services, scenario);

    await store.getState().refresh();

    expect(store.getState()).toMatchObject({
      refreshStatus: 'failed',
      fetchedAt: FETCHED_AT,
      catalog: { version: 5 },
    });
    expect(await services.storage.getItem(REFERENCE_KEY)).toBe(cachedText);
  },
);

test('a failed write fails the refresh and keeps the version in use', async () => {
  const services = createFakeServices();
  services.storage.setItem.mockRejectedValue(new Error('SQLITE_FULL'));
  const store = await loadStore(services, 'updated');

  await store.getState().refresh();

  expect(store.getState()).toMatchObject({ refreshStatus: 'failed', catalog: { version: 1 } });
});

test('a bundled version above the cached one is used', async () => {
  const services = createFakeServices();
  await writeReference(services.storage, NEXT_PAYLOAD, FETCHED_AT);

  const store = await loadStore(services, 'current', { ...BUNDLED_PAYLOAD, version: 3 });

  expect(store.getState().catalog.version).toBe(3);
});

test('a cached payload that fails validation is reported and not used', async () => {
  const services = createFakeServices();
  await writeReference(
    services.storage,
    { ...NEXT_PAYLOAD, standards: NEXT_PAYLOAD.standards.slice(1) },
    FETCHED_AT,
  );

  expect((await loadStore(services)).getState()).toMatchObject({
    isCacheCorrupt: true,
    catalog: { version: 1 },
  });
});
