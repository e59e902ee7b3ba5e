import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AlbumPhoto } from '@/hooks/offers/useAlbum';

import { DraggablePhotoRow } from './DraggablePhotoRow';
import { PhotoTile } from './PhotoTile';

export interface PhotoRowProps {
  photos: AlbumPhoto[];
  side: number;
  onOpen: (index: number) => void;
  onArrange: (ids: string[]) => void;
}

/** The photos show at once. Dragging, which brings reanimated and gesture-handler, follows when there are two. */
export function PhotoRow(props: PhotoRowProps) {
  const { photos, side, onOpen } = props;
  const still = (
    <View style={styles.row}>
      {photos.map((photo, index) => (
        <PhotoTile key={photo.id} photo={photo} index={index} side={side} onPress={() => onOpen(index)} />
      ))}
    </View>
  );
  const draggable = useDeferredValue(photos.length > 1, false);

  return draggable ? <DraggablePhotoRow {...props} /> : still;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
