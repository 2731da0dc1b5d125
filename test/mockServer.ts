import AxiosMockAdapter from 'axios-mock-adapter';

import { apiClient } from '@/core/api/client';

/** Answers the app's HTTP requests. A route without a handler returns 404. */
export const mockServer = new AxiosMockAdapter(apiClient);

afterEach(() => mockServer.reset());
