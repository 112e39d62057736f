import { type BarcodeScanningResult, CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { AppState, Linking, StyleSheet, View } from 'react-native';
import { Notice } from '@/components/common';
import { sharedPathIn } from '@/services/links/sharedLinks';
import { radius } from '@/theme';

/** Looks through the camera for the QR code of a shared link. */
export function LinkScanner({ onFound }: { onFound: (path: string) => void }): ReactElement {
  const [permission, , checkPermission] = useCameraPermissions({ request: true });
  const [problem, setProblem] = useState<string>();
  // The camera reports a code in every frame that shows it.
  const found = useRef(false);
  const isOff = permission?.granted === false;
  // Android tells a running app nothing when the camera is switched on in its settings.
  useEffect(() => {
    if (!isOff) return;
    const returns = AppState.addEventListener('change', (state) => state === 'active' && checkPermission());
    return () => returns.remove();
  }, [isOff, checkPermission]);

  function read({ data, raw }: BarcodeScanningResult): void {
    if (found.current) return;
    // On Android, `data` is a form for display, which may leave things out.
    const path = sharedPathIn(raw ?? data);
    if (!path) return setProblem('That QR code is not from this app. Ask your organiser to show theirs.');
    found.current = true;
    onFound(path);
  }

  if (isOff) {
    return (
      <Notice
        tone="warning"
        message="The camera is off for this app. Switch it on in the phone’s settings, or paste the link."
        actions={[{ label: 'Open settings', onPress: () => void Linking.openSettings() }]}
      />
    );
  }
  return (
    <>
      <View accessible role="img" aria-label="Camera. Point it at the QR code." style={styles.frame}>
        {permission && (
          <CameraView
            barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
            onBarcodeScanned={read}
            onMountError={() => setProblem('The camera did not start. Paste the link instead.')}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      {problem && <Notice tone="error" message={problem} />}
    </>
  );
}

const styles = StyleSheet.create({ frame: { height: 240, borderRadius: radius.card, overflow: 'hidden' } });
