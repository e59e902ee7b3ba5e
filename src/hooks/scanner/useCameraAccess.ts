import { Camera } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { prepareQrDecoder } from '@/services/qrDecoder';

export type CameraProblem = 'denied' | 'failed';
type CameraAccess = 'asking' | 'granted' | CameraProblem;

async function obtainAccess({ prompt }: { prompt: boolean }): Promise<CameraAccess> {
  try {
    const [known] = await Promise.all([Camera.getCameraPermissionsAsync(), prepareQrDecoder()]);
    const { granted } = known.granted || !prompt ? known : await Camera.requestCameraPermissionsAsync();
    return granted ? 'granted' : 'denied';
  } catch {
    return 'failed';
  }
}

/** Asks for the camera at once, and notices when the seller comes back from allowing it in the settings. */
export function useCameraAccess() {
  const [access, setAccess] = useState<CameraAccess>('asking');

  useEffect(() => {
    if (access === 'asking') void obtainAccess({ prompt: true }).then(setAccess);
    if (access !== 'denied') return;
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') void obtainAccess({ prompt: false }).then(setAccess);
    });
    return () => foreground.remove();
  }, [access]);

  return {
    granted: access === 'granted',
    problem: access === 'denied' || access === 'failed' ? access : null,
    retry: () => setAccess('asking'),
    fail: () => setAccess('failed'),
  };
}
