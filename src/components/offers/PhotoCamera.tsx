import { CameraView } from 'expo-camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Touchable } from '@/components/ui/Touchable';
import { size } from '@/constants/spacing';
import type { Album } from '@/hooks/offers/useAlbum';
import { useCameraAccess } from '@/hooks/scanner/useCameraAccess';
import { createStyles } from '@/hooks/useTheme';
import { haptics } from '@/services/haptics';
import { openSystemSettings } from '@/services/systemSettings';
import { LIMITS } from '@domain/limits';

import { DarkRoom } from './DarkRoom';
import { Thumbnail } from './Thumbnail';

interface PhotoCameraProps {
  album: Album;
  onClose: () => void;
}

/** Stays open for one shot after another, until the seller is done or the offer is full. */
export function PhotoCamera({ album: { photos, add }, onClose }: PhotoCameraProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const camera = useRef<CameraView>(null);
  const access = useCameraAccess();
  const [ready, setReady] = useState(false);
  const [missed, setMissed] = useState(false);
  const openSettings = access.problem === 'denied' && openSystemSettings;

  async function shoot() {
    setReady(false);
    haptics.tap();
    const picture = await camera.current?.takePictureAsync({ imageType: 'jpg' }).catch(() => undefined);
    setReady(true);
    setMissed(!picture);
    if (!picture) return;
    add({ uri: picture.uri });
    if (photos.length + 1 >= LIMITS.photosPerOffer) onClose();
  }

  return (
    <DarkRoom
      title={t('offers.camera.title', { number: photos.length, total: LIMITS.photosPerOffer })}
      onClose={onClose}
      footer={
        <>
          <View style={styles.side}>
            {photos.length > 0 && <Thumbnail photo={photos.at(-1)} side={size.button} />}
          </View>
          <Touchable
            aria-label={t('offers.camera.shutter')}
            disabled={!ready}
            style={[styles.ring, !ready && styles.waiting]}
            onPress={() => void shoot()}
          >
            <View style={styles.shutter} />
          </Touchable>
          <View style={[styles.side, styles.end]}>
            {photos.length > 0 && <Button compact label={t('offers.camera.done')} onPress={onClose} />}
          </View>
        </>
      }
    >
      {access.granted && (
        <CameraView
          ref={camera}
          facing="back"
          responsiveOrientationWhenOrientationLocked
          style={StyleSheet.absoluteFill}
          onCameraReady={() => setReady(true)}
          onMountError={access.fail}
        />
      )}
      <View style={styles.notice}>
        {missed && <Callout tone="error" message={t('offers.camera.failed')} />}
        {access.problem && (
          <Callout
            tone="warning"
            icon={CameraOff}
            title={t(`scanner.camera.${access.problem}`)}
            message={t('offers.camera.unavailable')}
          >
            <Button
              compact
              variant="ink"
              label={t(openSettings ? 'scanner.camera.openSettings' : 'common.retry')}
              onPress={openSettings || access.retry}
            />
          </Callout>
        )}
      </View>
    </DarkRoom>
  );
}

const useStyles = createStyles(({ colors, space, radius, opacity, column }) => ({
  side: { flex: 1 },
  end: { alignItems: 'flex-end' },
  ring: { padding: space.xs, borderWidth: space.xs, borderColor: colors.onDark, borderRadius: radius.pill },
  shutter: {
    width: size.button,
    height: size.button,
    borderRadius: radius.pill,
    backgroundColor: colors.onDark,
  },
  waiting: { opacity: opacity.disabled },
  notice: { ...column, padding: space.edge },
}));
