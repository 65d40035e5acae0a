// Expo's config loader compiles only this file. tsx compiles the one that it imports.
import 'tsx/cjs';

import appConfig from '@fernmile/mobile/app.config';
import type { ExpoConfig } from 'expo/config';

// This entry runs in the development build of apps/mobile, so it needs no native configuration.
const { name, slug, scheme, version, platforms, userInterfaceStyle, extra } = appConfig;
const config: ExpoConfig = { name, slug, scheme, version, platforms, userInterfaceStyle, extra };

export default config;
