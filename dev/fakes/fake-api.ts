import type { FetchFunction } from '@/utils/api/api-client';
import type { CatalogueChanges } from '@/utils/api/catalogue-changes';
import type { BadgeReading } from '@/utils/badge/badge-fields';

/** The API without a server. Assign to its members to change what it answers. */
export interface FakeApi {
  catalogue: CatalogueChanges;
  badgeReading: BadgeReading;
  /** The body of each document's file, by its remotePath. */
  documentFiles: Map<string, string>;
  requestedPaths: string[];
  sendRequest: FetchFunction;
}

const UNCHANGED_CATALOGUE: CatalogueChanges = {
  catalogueVersion: 1,
  hasMore: false,
  boilerModels: [],
  documents: [],
  fdRules: [],
  deletedBoilerModelIds: [],
  deletedDocumentIds: [],
};

/** What the real server reads from samples/badge-worcester.jpg. */
const SAMPLE_BADGE_READING: BadgeReading = {
  manufacturer: 'Worcester Bosch',
  model: 'Greenstar 30i ErP',
  gcNumber: '47-406-62',
  serial: '5980-655-004255-7733600005',
  fdCode: '655',
  rawText: '',
};

function answerRequest(api: FakeApi, path: string): Response {
  if (path === '/catalogue') return new Response(JSON.stringify(api.catalogue));
  if (path === '/scan/badge') return new Response(JSON.stringify(api.badgeReading));
  const file = api.documentFiles.get(path);
  return file === undefined ? new Response('Not Found', { status: 404 }) : new Response(file);
}

export function createFakeApi(): FakeApi {
  const api: FakeApi = {
    catalogue: UNCHANGED_CATALOGUE,
    badgeReading: SAMPLE_BADGE_READING,
    documentFiles: new Map(),
    requestedPaths: [],
    sendRequest: (url) => {
      const { pathname } = new URL(url);
      api.requestedPaths.push(pathname);
      return Promise.resolve(answerRequest(api, pathname));
    },
  };
  return api;
}
