import { create as createAxios, HttpStatusCode, type AxiosResponse } from 'axios';

import { zGetForecastResponse, zReferencePayload } from '@/api/zod.gen';
import { API_TIMEOUT_MS, MAX_STORED_VALUE_BYTES } from '@/constants/config';
import { getUtf8ByteLength } from '@/domain/byteLength';
import { isReferenceConsistent } from '@/domain/referenceIntegrity';

import type { ApiClient } from './types';

/** Without `baseUrl` every call fails, and the app runs on its bundled data. */
export function createApiClient(
  baseUrl: string | undefined,
  timeoutMs = API_TIMEOUT_MS,
): ApiClient {
  const http = createAxios({
    baseURL: baseUrl,
    responseType: 'text',
    maxContentLength: MAX_STORED_VALUE_BYTES,
    validateStatus: (status) =>
      status === HttpStatusCode.Ok || status === HttpStatusCode.NotModified,
  });

  async function sendRequest(path: string, params: object): Promise<AxiosResponse<string>> {
    if (!baseUrl) throw new Error(`Cannot request path=${path} without a baseUrl`);

    // axios's own `timeout` does not cover a body that arrives slowly.
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      return await http.get<string>(path, { params, signal: controller.signal });
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    async fetchReference(sinceVersion) {
      try {
        const response = await sendRequest('/reference', { since: sinceVersion });
        if (response.status === HttpStatusCode.NotModified) return { status: 'notModified' };
        // The XMLHttpRequest adapter, which React Native uses, ignores `maxContentLength`.
        if (getUtf8ByteLength(response.data) > MAX_STORED_VALUE_BYTES) return { status: 'failed' };

        const payload = zReferencePayload.parse(JSON.parse(response.data));
        return isReferenceConsistent(payload)
          ? { status: 'received', payload }
          : { status: 'failed' };
      } catch {
        return { status: 'failed' };
      }
    },

    async fetchForecast(regionId) {
      try {
        const response = await sendRequest('/forecast', { regionId });
        return {
          status: 'received',
          days: zGetForecastResponse.parse(JSON.parse(response.data)),
          attribution: decodeURIComponent(String(response.headers['x-forecast-attribution'] ?? '')),
        };
      } catch {
        return { status: 'failed' };
      }
    },
  };
}
