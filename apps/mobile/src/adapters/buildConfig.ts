import Constants from 'expo-constants';

import type { AppConfig } from '../shared/ports';

/** The `extra` field of app.config.ts. */
export interface BuildSettings {
  apiUrl?: string;
  /** The API's port on the computer that serves a development build. */
  developmentApiPort: number;
  hasGoogleMapsKey: boolean;
}

export function getBuildSettings(): BuildSettings {
  return Constants.expoConfig?.extra as BuildSettings;
}

function getApiUrl(): string {
  const { apiUrl, developmentApiPort } = getBuildSettings();
  if (apiUrl) return apiUrl.replace(/\/+$/, '');
  // `hostUri` exists only when Expo CLI serves the app. `localhost` would be the phone itself.
  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri) throw new Error('API_URL was not set when this app was built');
  return `http://${new URL(`http://${hostUri}`).hostname}:${developmentApiPort}`;
}

export function getAppConfig(): AppConfig {
  return { apiUrl: getApiUrl(), appVersion: Constants.expoConfig?.version ?? '' };
}
