import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** Google Play takes the camera permission to mean that these are required. She can always type the code. */
const OPTIONAL_FEATURES = ['android.hardware.camera', 'android.hardware.camera.autofocus'];

/** ML Kit, which reads QR codes, sends usage figures to Google through the backends that this service lists. */
const METRICS_SERVICE = 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

function addOnce(elements: { $: { 'android:name': string } }[], name: string, attributes: object): void {
  if (elements.some(({ $ }) => $['android:name'] === name)) return;
  elements.push({ $: { 'android:name': name, ...attributes } });
}

const withAndroidScanner: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const features = (mod.modResults.manifest['uses-feature'] ??= []);
    const services = (AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).service ??= []);
    for (const name of OPTIONAL_FEATURES) addOnce(features, name, { 'android:required': 'false' });
    addOnce(services, METRICS_SERVICE, { 'tools:node': 'remove' });
    return mod;
  });

export default withAndroidScanner;
