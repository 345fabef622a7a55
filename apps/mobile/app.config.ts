import type { ConfigContext, ExpoConfig } from 'expo/config';

type Config = Partial<ExpoConfig>;

/** Phones verify links, and release builds connect, only over HTTPS. */
function secureHost(): string | undefined {
  const address = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
  const profile = process.env.EAS_BUILD_PROFILE;
  const server = URL.parse(address);
  if (server?.protocol === 'https:') return server.hostname;
  if (profile === 'preview' || profile === 'production')
    throw new Error(`A ${profile} build needs an https:// address in EXPO_PUBLIC_SERVER_URL`);
  if (address && server?.protocol !== 'http:')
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
  const sentry = { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT };
  if (!sentry.organization || !sentry.project) return config;
  return { ...config, plugins: [...(config.plugins ?? []), ['@sentry/react-native/expo', sentry]] };
}

/** Adds to app.json what depends on the build's settings. */
export default function appConfig({ config }: ConfigContext): Config {
  return withSourceMapUpload(withInviteLinks(config));
}
