import type { Services } from '@/services/types';

import { createMemoryStorage } from '../../dev/memoryStorage';

export const AMIENS = { lat: 49.894067, lon: 2.295753 };

let idCount = 0;

/** Offline by default. The clock starts at `now` and advances a millisecond at each read. */
export function createFakeServices(
  storedValues = new Map<string, string>(),
  now = '2026-10-12T12:00',
) {
  let time = new Date(now).getTime();
  const storage = createMemoryStorage(storedValues);

  const services = {
    storage: {
      ...storage,
      getAllKeys: jest.fn(storage.getAllKeys),
      setItem: jest.fn(storage.setItem),
      removeItem: jest.fn(storage.removeItem),
    },
    api: {
      fetchReference: jest.fn(async () => ({ status: 'failed' })),
      fetchForecast: jest.fn(async () => ({ status: 'failed' })),
    },
    location: {
      locate: jest.fn(async () => AMIENS),
      getPermission: jest.fn(async () => 'undetermined'),
      openSystemSettings: jest.fn(async () => undefined),
    },
    pdf: {
      createPdf: jest.fn(async (_html, name) => ({
        uri: `file:///${name}`,
        name,
        mimeType: 'application/pdf',
      })),
    },
    mail: { isAvailable: jest.fn(async () => true), compose: jest.fn(async () => undefined) },
    files: {
      createTextFile: jest.fn(async (_text, name, mimeType) => ({
        uri: `file:///${name}`,
        name,
        mimeType,
      })),
      saveFile: jest.fn(async () => 'saved'),
      shareFile: jest.fn(async () => undefined),
      pickFile: jest.fn(async () => null),
    },
    getNow: jest.fn(() => new Date((time += 1))),
    createId: () => `id-${(idCount += 1)}`,
    getLanguageCodes: jest.fn(() => ['en']),
    playSuccessHaptic: jest.fn(),
  };
  return jest.mocked(services as Services);
}

export function createPickedFile(text: string) {
  return { sizeBytes: text.length, readText: async () => text };
}

export function createDeferred<Value>() {
  let resolve!: (value: Value) => void;
  const promise = new Promise<Value>((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}
