import ImageOff from 'lucide-react-native/icons/image-off';
import Star from 'lucide-react-native/icons/star';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, useWindowDimensions, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { size, space } from '@/constants/spacing';
import type { AlbumPhoto } from '@/hooks/offers/useAlbum';
import { createStyles } from '@/hooks/useTheme';

import { Thumbnail } from './Thumbnail';
import { UploadProgress } from './UploadProgress';

/** How far a press must move sideways to be a drag and no longer a tap. */
export const DRAG_DISTANCE = space.sm;

interface PhotoTileProps {
  photo: AlbumPhoto;
  index: number;
  side: number;
  onPress: () => void;
  onDrag?: () => void;
}

export function PhotoTile({ photo, index, side, onPress, onDrag }: PhotoTileProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const roomForWords = side / useWindowDimensions().fontScale > size.thumbnail + space.md;
  const pressedAt = useRef<number | null>(null);
  const isCover = index === 0;
  const state = photo.upload?.uploadState;
  const label = [
    t('offers.photos.numbered', { number: index + 1 }),
    isCover && t('offers.photos.cover'),
    state === 'pending' && t('offers.uploads.onItsWay'),
    state === 'failed' && t('offers.uploads.notUploaded'),
  ];

  function lift() {
    if (pressedAt.current === null) return;
    pressedAt.current = null;
    onDrag?.();
  }

  function liftOnceMoved({ nativeEvent: { pageX } }: GestureResponderEvent) {
    if (Math.abs(pageX - (pressedAt.current ?? pageX)) >= DRAG_DISTANCE) lift();
  }

  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      aria-busy={!!photo.preview}
      style={styles.cell}
      onPress={onPress}
      onPressIn={({ nativeEvent }) => {
        pressedAt.current = nativeEvent.pageX;
      }}
      onPressMove={liftOnceMoved}
      onLongPress={onDrag && lift}
    >
      <Thumbnail photo={photo} side={side} />
      <View style={styles.marks}>
        <View>
          {state === 'pending' && <UploadProgress photoId={photo.id} />}
          {state === 'failed' && (
            <View style={[styles.dot, styles.failed]}>
              <Icon icon={ImageOff} size={roomForWords ? 'sm' : 'xs'} tone="danger" />
            </View>
          )}
        </View>
        {isCover && roomForWords && (
          <Badge tone="ink" dot={false} label={t('offers.photos.cover')} style={styles.cover} />
        )}
        {isCover && !roomForWords && (
          <View style={[styles.dot, styles.cover]}>
            <Icon icon={Star} size="xs" tone="ink" />
          </View>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ tones, radius }) => ({
  cell: { padding: space.xs, borderRadius: radius.card },
  marks: { position: 'absolute', inset: space.sm, justifyContent: 'space-between' },
  dot: { padding: space.xs, borderRadius: radius.pill },
  cover: { alignSelf: 'flex-start', backgroundColor: tones.ink.ground },
  failed: { alignSelf: 'flex-end', backgroundColor: tones.danger.ground },
}));
