import { existsSync } from 'node:fs';
import path from 'node:path';

import { DATABASE_URL, replaceDatabaseName } from '../dev/database';

export const APP_PORT = 8181;
export const API_PORT = 8100;
export const FAKE_API_PORT = 8101;
export const E2E_DATABASE_URL = replaceDatabaseName(DATABASE_URL, 'tillera_e2e');

export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    directories
      .map((directory) => path.join(directory, 'chromium'))
      .find((file) => existsSync(file));
  if (executablePath === undefined)
    throw new Error('No chromium on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}
