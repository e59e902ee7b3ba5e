import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { size, space } from '@/constants/spacing';
import type { Album } from '@/hooks/offers/useAlbum';
import { createStyles } from '@/hooks/useTheme';
import { LIMITS } from '@domain/limits';

import { AddPhotoButton } from './AddPhotoButton';
import { AlbumProblems } from './AlbumProblems';
import { PhotoCamera } from './PhotoCamera';
import { PhotoRow } from './PhotoRow';
import { PhotoViewer } from './PhotoViewer';

const LARGEST_CELL = size.illustration + space.xl;

export function AlbumField({ album }: { album: Album }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const [viewing, setViewing] = useState<number | null>(null);
  const [shooting, setShooting] = useState(false);
  const count = album.photos.length;

  // The tiles shrink to fit one line, so that any photo can be dragged to any place without scrolling.
  const line = Math.min(width, size.content) - 2 * space.edge + space.sm;
  const cell = Math.floor(Math.min(LARGEST_CELL, line / Math.max(count, 3)));

  return (
    <>
      <View role="group" aria-label={t('offers.photos.title')} style={styles.line}>
        <View style={{ width: count * cell }}>
          <PhotoRow
            photos={album.photos}
            side={cell - space.sm}
            onOpen={setViewing}
            onArrange={album.arrange}
          />
        </View>
        {count < LIMITS.photosPerOffer && (
          <View style={[styles.sources, { flexBasis: size.illustration * fontScale + space.sm }]}>
            <AddPhotoButton
              icon={Camera}
              source={t('offers.photos.camera')}
              large={count === 0}
              onPress={() => setShooting(true)}
            />
            <AddPhotoButton
              icon={Images}
              source={t('offers.photos.gallery')}
              large={count === 0}
              onPress={album.pick}
            />
          </View>
        )}
      </View>
      {count !== 1 && (
        <Text variant="caption" tone="muted" style={styles.hint}>
          {count > 1
            ? t('offers.photos.dragHint')
            : t('offers.photos.addHint', { max: LIMITS.photosPerOffer })}
        </Text>
      )}
      <AlbumProblems album={album} />

      {viewing !== null && (
        <PhotoViewer album={album} initialIndex={viewing} onClose={() => setViewing(null)} />
      )}
      {shooting && <PhotoCamera album={album} onClose={() => setShooting(false)} />}
    </>
  );
}

const useStyles = createStyles(() => ({
  line: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  sources: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    gap: space.sm,
    padding: space.xs,
  },
  hint: { marginTop: -space.xs },
}));
