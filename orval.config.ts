import { defineConfig } from 'orval';

export default defineConfig({
  api: {
    input: './server/openapi.json',
    output: {
      target: './src/core/api/generated.ts',
      client: 'axios-functions',
      urlEncodeParameters: true,
      override: {
        mutator: { path: './src/core/api/client.ts', name: 'sendRequest' },
        enumGenerationType: 'union',
      },
    },
  },
});
