import type { ConfigContext, ExpoConfig } from 'expo/config';

/** The production configuration: app.json plus the server's address. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const serverUrl = process.env.TAILSCOPE_SERVER_URL?.trim();
  // Release builds on both platforms refuse cleartext HTTP.
  if (!serverUrl?.startsWith('https://')) {
    throw new Error(
      `A production build needs TAILSCOPE_SERVER_URL, the https:// address of the Tailscope server; got ${JSON.stringify(serverUrl)}. For development, run "npm run dev".`,
    );
  }
  return { ...config, extra: { ...config.extra, serverUrl: serverUrl.replace(/\/+$/, '') } };
}
