import { APP_PORT, E2E_DATABASE_URL, FAKE_API_PORT } from './environment';
import { dropDatabase } from '../dev/database';
import { startFakeApi } from '../dev/servers/fakeApi';

/** Metro builds the bundle at its first request, which would exceed a test's timeout. */
async function buildBundle(): Promise<void> {
  const baseUrl = `http://127.0.0.1:${APP_PORT}`;
  const html = await (await fetch(baseUrl)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1] ?? '';
  const response = await fetch(new URL(bundlePath, baseUrl));
  const body = await response.text();
  if (!response.ok) throw new Error(`Metro returned status=${response.status}: ${body}`);
}

export default async function setUpServers(): Promise<() => Promise<void>> {
  await buildBundle();
  const fakeApi = await startFakeApi(FAKE_API_PORT);

  return async () => {
    fakeApi.close();
    await dropDatabase(E2E_DATABASE_URL);
  };
}
