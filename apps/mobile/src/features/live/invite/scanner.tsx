import { parseInviteCode } from '@coach/core/live/invite-code';
import { Camera, CameraView, type BarcodeScanningResult, type BarcodeSettings } from 'expo-camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useEffect, useState, type ReactNode } from 'react';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import { Note } from '@/ui/note';
import { Spinner } from '@/ui/spinner';
import { Text } from '@/ui/text';
import { RADIUS } from '@/ui/tokens';
import { prepareDecoder } from './prepare-decoder';

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };
const OPEN_SETTINGS = Platform.select({
  native: { label: 'Open settings', onPress: () => void Linking.openSettings() },
});

async function openCamera(): Promise<boolean> {
  const { granted } = await Camera.requestCameraPermissionsAsync();
  if (granted) await prepareDecoder();
  return granted;
}

interface Props {
  onScan: (code: string) => void;
  /** Shown when the camera cannot be used. */
  fallback: ReactNode;
}

export function Scanner({ onScan, fallback }: Props): ReactNode {
  const [usable, setUsable] = useState<boolean>();
  const [sawOtherCode, setSawOtherCode] = useState(false);

  useEffect(() => {
    openCamera().then(setUsable, () => setUsable(false));
  }, []);

  function read({ data }: BarcodeScanningResult): void {
    const code = parseInviteCode(data);
    if (code) onScan(code);
    else setSawOtherCode(true);
  }

  if (usable === undefined) return <Spinner label="Opening the camera" />;
  if (!usable) {
    return (
      <>
        {fallback}
        <Note icon={CameraOff} action={OPEN_SETTINGS}>
          I can’t use the camera. You can type the code instead.
        </Note>
      </>
    );
  }
  return (
    <>
      <View aria-hidden style={styles.frame}>
        <CameraView
          style={StyleSheet.absoluteFill}
          barcodeScannerSettings={QR_ONLY}
          onBarcodeScanned={read}
          onMountError={() => setUsable(false)}
        />
      </View>
      <Text color="muted" centered aria-live="polite">
        {sawOtherCode ? 'That QR code isn’t an invite.' : 'Point the camera at the code on her screen.'}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 1, overflow: 'hidden', borderRadius: RADIUS.panel },
});
