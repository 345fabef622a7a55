import type { ConfigContext, ExpoConfig } from 'expo/config';

type Config = Partial<ExpoConfig>;

const { EAS_BUILD_PROFILE, EXPO_PUBLIC_SERVER_URL, SENTRY_ORG, SENTRY_PROJECT } = process.env;

/** Phones verify links, and release builds connect, only over HTTPS. */
function secureHost(): string | undefined {
  const server = EXPO_PUBLIC_SERVER_URL ? URL.parse(EXPO_PUBLIC_SERVER_URL) : undefined;
  if (server?.protocol === 'https:') return server.hostname;
  if (EAS_BUILD_PROFILE === 'preview' || EAS_BUILD_PROFILE === 'production')
    throw new Error(`A ${EAS_BUILD_PROFILE} build needs an https:// address in EXPO_PUBLIC_SERVER_URL`);
  if (server !== undefined && server?.protocol !== 'http:')
    throw new Error('EXPO_PUBLIC_SERVER_URL must be an address such as https://coach.example.com');
}

/** Lets the installed app open the server's invite links. */
function withInviteLinks(config: Config): Config {
  const host = secureHost();
  if (!host) return config;
  const data = [{ scheme: 'https', host, pathPrefix: '/join/' }];
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
    android: {
      ...config.android,
      intentFilters: [{ action: 'VIEW', autoVerify: true, category: ['BROWSABLE', 'DEFAULT'], data }],
    },
  };
}

function withSourceMapUpload(config: Config): Config {
  if (!SENTRY_ORG || !SENTRY_PROJECT) return config;
  const project = { organization: SENTRY_ORG, project: SENTRY_PROJECT };
  return { ...config, plugins: [...(config.plugins ?? []), ['@sentry/react-native/expo', project]] };
}

/** Adds to app.json what depends on the build's settings. */
export default function appConfig({ config }: ConfigContext): Config {
  return withSourceMapUpload(withInviteLinks(config));
}
