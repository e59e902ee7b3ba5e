import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutRectangle, View } from 'react-native';
import Gallery, { type GalleryRef } from 'react-native-awesome-gallery';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import type { Album } from '@/hooks/offers/useAlbum';
import { createStyles } from '@/hooks/useTheme';
import { haptics } from '@/services/haptics';

import { DarkRoom } from './DarkRoom';
import { PhotoImage } from './PhotoImage';

interface PhotoViewerProps {
  album: Album;
  initialIndex: number;
  onClose: () => void;
}

export function PhotoViewer({
  album: { photos, makeCover, remove },
  initialIndex,
  onClose,
}: PhotoViewerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const gallery = useRef<GalleryRef>(null);
  const [index, setIndex] = useState(initialIndex);
  const [stage, setStage] = useState<LayoutRectangle>();

  function turn(by: number) {
    const next = (index + by + photos.length) % photos.length;
    gallery.current?.setIndex(next);
    setIndex(next);
  }

  function closeAfter(change: (id: string) => void) {
    const photo = photos[index];
    if (photo) change(photo.id);
    haptics.tap();
    onClose();
  }

  return (
    <DarkRoom
      title={t('offers.photos.position', { number: index + 1, total: photos.length })}
      onClose={onClose}
      actions={
        photos.length > 1 && (
          <>
            <IconButton
              icon={ChevronLeft}
              variant="onDark"
              label={t('offers.photos.previous')}
              onPress={() => turn(-1)}
            />
            <IconButton
              icon={ChevronRight}
              variant="onDark"
              label={t('offers.photos.next')}
              onPress={() => turn(1)}
            />
          </>
        )
      }
      footer={
        <>
          {index > 0 && (
            <Button
              icon={Star}
              label={t('offers.photos.makeCover')}
              style={styles.action}
              onPress={() => closeAfter(makeCover)}
            />
          )}
          <Button
            icon={Trash}
            variant="danger"
            label={t('offers.photos.remove')}
            style={styles.action}
            onPress={() => closeAfter(remove)}
          />
        </>
      }
    >
      <View style={styles.stage} onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}>
        {stage && (
          <Gallery
            ref={gallery}
            data={photos}
            initialIndex={initialIndex}
            containerDimensions={{ width: stage.width, height: stage.height }}
            style={styles.stage}
            onIndexChange={setIndex}
            onSwipeToClose={onClose}
            renderItem={({ item, setImageDimensions }) => (
              <PhotoImage
                whole
                photo={item}
                onLoad={({ source: { width, height } }) => setImageDimensions({ width, height })}
              />
            )}
          />
        )}
      </View>
    </DarkRoom>
  );
}

const useStyles = createStyles(({ colors }) => ({
  stage: { flex: 1, backgroundColor: colors.scanner },
  action: { flexGrow: 1 },
}));
