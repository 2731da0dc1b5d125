import { create as createAxios, type AxiosRequestConfig } from 'axios';

export const REQUEST_TIMEOUT_MS = 10_000;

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

/** The transport of the generated client. `options` is the caller's, such as an abort signal. */
export async function sendRequest<Body>(
  request: AxiosRequestConfig,
  options?: AxiosRequestConfig,
): Promise<Body> {
  const response = await apiClient.request<Body>({ ...request, ...options });
  return response.data;
}
