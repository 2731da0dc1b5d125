// Not the ports of `npm run dev`, so that a test run never writes to the development database.
export const SERVER_PORT = Number(process.env.E2E_SERVER_PORT ?? 8100);
export const APP_PORT = Number(process.env.E2E_APP_PORT ?? 8181);

export const SERVER_URL = `http://127.0.0.1:${SERVER_PORT}`;
export const APP_URL = `http://localhost:${APP_PORT}`;
