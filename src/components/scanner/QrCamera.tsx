import { CameraView, type BarcodeSettings } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };

interface QrCameraProps {
  torch: boolean;
  /** Called again and again while a code is in view. */
  onSee: (payload: string) => void;
  onFail: () => void;
}

/** While this is mounted the camera runs and the screen stays awake. */
export function QrCamera({ torch, onSee, onFail }: QrCameraProps) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  // On the web, expo-camera keeps the first callback that it was given.
  const latest = useRef(onSee);
  useLayoutEffect(() => {
    latest.current = onSee;
  });

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <CameraView
        facing="back"
        enableTorch={torch}
        barcodeScannerSettings={QR_ONLY}
        onBarcodeScanned={({ data }) => latest.current(data)}
        onMountError={onFail}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
