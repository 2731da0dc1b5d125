import AxiosMockAdapter from 'axios-mock-adapter';

import { apiClient } from '@/core/api/client';

/** Answers the app's HTTP requests. A route without a handler returns 404. */
export const mockServer = new AxiosMockAdapter(apiClient);

afterEach(() => mockServer.reset());

export function listRequests(method, url) {
  return mockServer.history[method].filter((request) => request.url === url);
}

export function listRequestBodies(method, url) {
  return listRequests(method, url).map(({ data }) => JSON.parse(data));
}

export function getLastQueryParams(url) {
  return listRequests('get', url).at(-1).params;
}
