import type { ServerResponse } from 'node:http';

import type { ReferencePayload } from '@/api/types.gen';
import { MAX_STORED_VALUE_BYTES } from '@/constants/config';
import { BUNDLED_PAYLOAD } from '@/store/stores';

import { sendJson, startFakeServer, type FakeServer } from './httpServer';
import { createSampleForecast, SAMPLE_ATTRIBUTION } from './sampleWeather';

const FORECAST_START = new Date(2026, 9, 12);
const STALL_INTERVAL_MS = 50;

/** The bundled payload with the next version and 5 more seeds/m² in every standard. */
export const NEXT_PAYLOAD: ReferencePayload = {
  ...BUNDLED_PAYLOAD,
  version: BUNDLED_PAYLOAD.version + 1,
  standards: BUNDLED_PAYLOAD.standards.map((standard) => ({
    ...standard,
    targetSeedsM2: standard.targetSeedsM2 + 5,
  })),
};

const PAYLOAD_BY_SCENARIO: Record<string, object> = {
  current: BUNDLED_PAYLOAD,
  updated: NEXT_PAYLOAD,
  // Lower than the app's version after a refresh from `updated`.
  'lower-version': BUNDLED_PAYLOAD,
  'invalid-schema': { ...NEXT_PAYLOAD, varieties: [{ id: 'hyligo' }] },
  'unknown-variety': { ...NEXT_PAYLOAD, varieties: NEXT_PAYLOAD.varieties.slice(1) },
  oversized: {
    ...NEXT_PAYLOAD,
    translations: { fr: { padding: 'x'.repeat(MAX_STORED_VALUE_BYTES) } },
  },
};

/** Keeps the connection active without ever ending the body. */
function sendStalledBody(response: ServerResponse): void {
  response.writeHead(200, { 'Content-Type': 'application/json' });
  const timer = setInterval(() => response.write(' '), STALL_INTERVAL_MS);
  response.on('close', () => clearInterval(timer));
}

const FAULT_BY_SCENARIO: Record<string, (response: ServerResponse) => void> = {
  timeout: () => undefined,
  'stalled-body': sendStalledBody,
  'client-error': (response) => sendJson(response, 404, { detail: 'Not Found' }),
  'server-error': (response) => sendJson(response, 500, { detail: 'Internal Server Error' }),
  'malformed-json': (response) => response.end('{"version": 2, "regions": ['),
};

export function startFakeApi(port = 0): Promise<FakeServer> {
  return startFakeServer(({ scenario, path, query }, response) => {
    const sendFault = FAULT_BY_SCENARIO[scenario];
    const payload = PAYLOAD_BY_SCENARIO[scenario];

    if (sendFault) {
      sendFault(response);
    } else if (payload && path === '/reference') {
      const isCurrent = 'version' in payload && query.get('since') === String(payload.version);
      if (isCurrent) response.writeHead(304).end();
      else sendJson(response, 200, payload);
    } else if (payload && path === '/forecast' && query.has('regionId')) {
      response.setHeader('X-Forecast-Attribution', encodeURIComponent(SAMPLE_ATTRIBUTION));
      sendJson(response, 200, createSampleForecast(FORECAST_START));
    } else {
      sendJson(response, 404, { detail: `No route for scenario=${scenario}, path=${path}` });
    }
  }, port);
}
