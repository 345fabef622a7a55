import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { dependencies } from '../package.json';
import withAndroidBackup from './android-backup';

const APP = join(__dirname, '..');

function nativeConfig(settings: Record<string, string>) {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = {
    PATH: process.env.PATH,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_DOTENV: '1',
    ...settings,
  };
  const config = JSON.parse(
    execFileSync(process.execPath, command, { cwd: APP, env, stdio: 'pipe' }).toString(),
  );
  const { ios, android } = config._internal.modResults;
  return { ...ios, manifest: android.manifest.manifest };
}

/** Gradle merges these into the app's manifest. */
function permissionsOfLibraries(): string[] {
  return Object.keys(dependencies)
    .map((name) => join(APP, '../../node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path))
    .flatMap((path) => [...readFileSync(path, 'utf8').matchAll(/<uses-permission\s+android:name="(.+?)"/g)])
    .map(([, name]) => name);
}

const { infoPlist, entitlements, manifest } = nativeConfig({
  EAS_BUILD_PROFILE: 'production',
  EXPO_PUBLIC_SERVER_URL: ' https://Coach.Example.com/ ',
});
const [application] = manifest.application;

test('iOS asks for the camera alone, and may only open our links', () => {
  const asked = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(asked.sort()).toEqual(['NSCameraUsageDescription', 'NSLocalNetworkUsageDescription']);
  expect(infoPlist.NSCameraUsageDescription).toContain('QR code');
  // By these words a build step finds the development launcher's entry, and takes it out of a release.
  expect(infoPlist.NSLocalNetworkUsageDescription).toContain('Expo Dev Launcher');
  expect(infoPlist.UIBackgroundModes).toBeUndefined();
  expect(entitlements).toEqual({ 'com.apple.developer.associated-domains': ['applinks:coach.example.com'] });
});

test('Android asks for the network, the camera and what reminders need', () => {
  const asked = new Set(permissionsOfLibraries());
  for (const { $ } of manifest['uses-permission']) {
    if ($['tools:node'] === 'remove') asked.delete($['android:name']);
    else asked.add($['android:name']);
  }
  expect([...asked].sort()).toEqual(
    ['ACCESS_NETWORK_STATE', 'CAMERA', 'INTERNET', 'POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED'].map(
      (name) => `android.permission.${name}`,
    ),
  );
});

test('Android opens the server’s invite links, and no other page of it', () => {
  const verified = application.activity[0]['intent-filter'].filter(({ $ }) => $?.['android:autoVerify']);
  expect(verified.flatMap(({ data }) => data)).toEqual([
    { $: { 'android:scheme': 'https', 'android:host': 'coach.example.com', 'android:pathPrefix': '/join/' } },
  ]);
});

test('Android backs up her records and nothing else', async () => {
  const project = mkdtempSync(join(tmpdir(), 'coach-android-'));
  await withAndroidBackup({}).mods.android.dangerous({ modRequest: { platformProjectRoot: project } });
  const rulesOf = (attribute: string) =>
    readFileSync(join(project, 'app/src/main/res', `${application.$[attribute].slice(1)}.xml`), 'utf8');
  const rules = rulesOf('android:fullBackupContent') + rulesOf('android:dataExtractionRules');
  rmSync(project, { recursive: true });

  expect(application.$['android:allowBackup']).toBe('true');
  for (const route of ['full-backup-content', 'cloud-backup', 'device-transfer'])
    expect(rules).toContain(`<${route}><include domain="file" path="mmkv/" /></${route}>`);
});

test('a release that could not reach its server is refused', () => {
  const settings = { EAS_BUILD_PROFILE: 'production', EXPO_PUBLIC_SERVER_URL: 'http://coach.example.com' };
  expect(() => nativeConfig(settings)).toThrow('needs an https:// address in EXPO_PUBLIC_SERVER_URL');
});
