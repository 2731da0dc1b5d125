import { create as createAxios, type AxiosRequestConfig } from 'axios';

import { getProblem } from './problem';

const REQUEST_TIMEOUT_MS = 10_000;

export const apiClient = createAxios({
  timeout: REQUEST_TIMEOUT_MS,
  // FastAPI reads a list as `id=1&id=2`, not as `id[]=1&id[]=2`.
  paramsSerializer: { indexes: null },
  // Reports a timeout as ETIMEDOUT, which distinguishes it from an aborted request.
  transitional: { clarifyTimeoutError: true },
});

export function setServerUrl(serverUrl: string): void {
  apiClient.defaults.baseURL = serverUrl;
}

export type Authorization = {
  getSessionToken: () => string | undefined;
  getEntitlementToken: () => string | undefined;
  onUnauthorized: () => void;
  onPaidTierRequired: () => void;
};

let authorization: Authorization | null = null;

export function setAuthorization(nextAuthorization: Authorization | null): void {
  authorization = nextAuthorization;
}

function reportRefusal(error: unknown, sentSessionToken: string | undefined): void {
  const { kind, code } = getProblem(error);
  if (code === 'paid_tier_required') authorization?.onPaidTierRequired();
  // A 401 for a token that has since been replaced says nothing about the current session.
  if (kind === 'unauthorized' && sentSessionToken === authorization?.getSessionToken()) {
    authorization?.onUnauthorized();
  }
}

/** The transport of the generated client. `options` is the caller's, such as an abort signal. */
export async function sendRequest<Body>(
  request: AxiosRequestConfig,
  options?: AxiosRequestConfig,
): Promise<Body> {
  const sessionToken = authorization?.getSessionToken();
  const headers = {
    Authorization: sessionToken && `Bearer ${sessionToken}`,
    'X-Entitlement': authorization?.getEntitlementToken(),
    ...request.headers,
    ...options?.headers,
  };
  try {
    const response = await apiClient.request<Body>({ ...request, ...options, headers });
    return response.data;
  } catch (error) {
    reportRefusal(error, sessionToken);
    throw error;
  }
}
