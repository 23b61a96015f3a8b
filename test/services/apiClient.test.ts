import { createApiClient } from '@/services/apiClient';

import { NEXT_PAYLOAD, startFakeApi } from '../../dev/servers/fakeApi';
import type { FakeServer } from '../../dev/servers/httpServer';

const FAULTS = ['timeout', 'stalled-body', 'client-error', 'server-error', 'malformed-json'];
const SHORT_TIMEOUT_MS = 500;

let server: FakeServer;
beforeAll(async () => {
  server = await startFakeApi();
});
afterAll(() => server.close());

function createClient(scenario: string, timeoutMs?: number) {
  return createApiClient(`${server.url}/${scenario}`, timeoutMs);
}

test('fetchReference returns a newer payload', async () => {
  expect(await createClient('updated').fetchReference(1)).toEqual({
    status: 'received',
    payload: NEXT_PAYLOAD,
  });
});

test('fetchReference sends `since` and accepts a 304', async () => {
  expect(await createClient('updated').fetchReference(2)).toEqual({ status: 'notModified' });
});

test.each(['invalid-schema', 'unknown-variety', 'oversized'])(
  'fetchReference rejects the payload of %s',
  async (scenario) => {
    expect(await createClient(scenario).fetchReference(1)).toEqual({ status: 'failed' });
  },
);

test.each(FAULTS)('fetchReference fails on %s', async (scenario) => {
  expect(await createClient(scenario, SHORT_TIMEOUT_MS).fetchReference(1)).toEqual({
    status: 'failed',
  });
});

test('fetchForecast returns the days and the decoded attribution', async () => {
  expect(await createClient('current').fetchForecast('FR-HDF')).toMatchObject({
    days: { length: 10, 0: { date: '2026-10-12', tMin: 7, tMax: 14, rainMm: 6.2 } },
    attribution: 'Sample forecast',
  });
});

test.each(FAULTS)('fetchForecast fails on %s', async (scenario) => {
  expect(await createClient(scenario, SHORT_TIMEOUT_MS).fetchForecast('FR-HDF')).toEqual({
    status: 'failed',
  });
});

test('a client without a base address fails', async () => {
  expect(await createApiClient(undefined).fetchReference(1)).toEqual({ status: 'failed' });
});
