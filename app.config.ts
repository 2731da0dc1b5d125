import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

/** Android's default of 6 MB would not hold a mechanic's reports. Expo Go ignores this setting. */
const ASYNC_STORAGE_SIZE_MB = 200;

function getServerUrl(): string {
  const serverUrl = process.env.TAILSCOPE_SERVER_URL?.trim();
  // Release builds on both platforms refuse cleartext HTTP.
  if (!serverUrl?.startsWith('https://')) {
    throw new Error(
      `A production build needs TAILSCOPE_SERVER_URL, the https:// address of the Tailscope server; got ${JSON.stringify(serverUrl)}. For development, run "npm run dev".`,
    );
  }
  return serverUrl.replace(/\/+$/, '');
}

/** The production configuration: app.json, the server's address and the storage limit. */
export default function createConfig({ config }: ConfigContext): ExpoConfig {
  const appConfig = {
    ...config,
    extra: { ...config.extra, serverUrl: getServerUrl() },
  } as ExpoConfig;
  return withGradleProperties(appConfig, (gradleConfig) => {
    gradleConfig.modResults.push({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: String(ASYNC_STORAGE_SIZE_MB),
    });
    return gradleConfig;
  });
}
