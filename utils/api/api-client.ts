import type { z } from 'zod';
import { badgeReadingSchema, type BadgeReading } from '@/utils/badge/badge-fields';
import { catalogueChangesSchema, type CatalogueChanges } from './catalogue-changes';

export const BADGE_READ_TIMEOUT_MS = 10_000;
const CATALOGUE_TIMEOUT_MS = 15_000;

export type ApiFailure =
  { kind: 'TIMEOUT' | 'CANCELLED' | 'UNREACHABLE' | 'INVALID_RESPONSE' } | { kind: 'HTTP_ERROR'; status: number };
export type ApiResult<Data> = { kind: 'OK'; data: Data } | ApiFailure;

export type FetchFunction = (url: string, init?: RequestInit) => Promise<Response>;

export interface ApiClient {
  getCatalogueChanges: (sinceVersion: number) => Promise<ApiResult<CatalogueChanges>>;
  readBadge: (jpeg: Blob, cancelSignal?: AbortSignal) => Promise<ApiResult<BadgeReading>>;
  getDocumentUrl: (remotePath: string) => string;
}

interface JsonRequest<Data> extends Pick<RequestInit, 'method' | 'body'> {
  path: string;
  schema: z.ZodType<Data>;
  timeoutMs: number;
  cancelSignal?: AbortSignal;
}

/** On Android, expo/fetch's text() never settles after a network error or an abort. */
function readBodyText(response: Response, signal: AbortSignal): Promise<string> {
  return new Promise((resolve, reject) => {
    const rejectRead = (): void => reject(new Error('signal was aborted before the response body was read'));
    if (signal.aborted) rejectRead();
    signal.addEventListener('abort', rejectRead);
    response.text().then(resolve, reject);
  });
}

export function createApiClient(baseUrl: string, sendRequest: FetchFunction): ApiClient {
  async function requestJson<Data>(request: JsonRequest<Data>): Promise<ApiResult<Data>> {
    const { path, schema, timeoutMs, cancelSignal, ...init } = request;
    const controller = new AbortController();
    const timeout = setTimeout(() => controller.abort(), timeoutMs);
    const signal = cancelSignal ? AbortSignal.any([controller.signal, cancelSignal]) : controller.signal;
    try {
      const response = await sendRequest(baseUrl + path, { ...init, signal });
      if (!response.ok) return { kind: 'HTTP_ERROR', status: response.status };
      const body = schema.safeParse(JSON.parse(await readBodyText(response, signal)));
      return body.success ? { kind: 'OK', data: body.data } : { kind: 'INVALID_RESPONSE' };
    } catch (error) {
      // expo/fetch rejects an aborted request with a plain Error, so only the signals tell the causes apart.
      if (cancelSignal?.aborted) return { kind: 'CANCELLED' };
      if (controller.signal.aborted) return { kind: 'TIMEOUT' };
      return { kind: error instanceof SyntaxError ? 'INVALID_RESPONSE' : 'UNREACHABLE' };
    } finally {
      clearTimeout(timeout);
    }
  }

  return {
    getCatalogueChanges: (sinceVersion) =>
      requestJson({
        path: `/catalogue?since=${sinceVersion}`,
        schema: catalogueChangesSchema,
        timeoutMs: CATALOGUE_TIMEOUT_MS,
      }),
    readBadge: (jpeg, cancelSignal) => {
      const body = new FormData();
      body.append('image', jpeg);
      return requestJson({
        path: '/scan/badge',
        method: 'POST',
        body,
        schema: badgeReadingSchema,
        timeoutMs: BADGE_READ_TIMEOUT_MS,
        cancelSignal,
      });
    },
    getDocumentUrl: (remotePath) => baseUrl + remotePath,
  };
}
