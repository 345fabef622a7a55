import type { ExpoConfig } from 'expo/config';
import app from '../app.json';

// On a phone this entry runs inside the app's own development build, so it needs nothing native.
const { name, slug, scheme, userInterfaceStyle, web } = app.expo;

export default {
  name: `${name} (stand-ins)`,
  slug,
  scheme,
  userInterfaceStyle,
  web: { ...web, favicon: `../${web.favicon}` },
} as ExpoConfig;
