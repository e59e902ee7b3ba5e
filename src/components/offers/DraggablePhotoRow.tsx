import { StyleSheet } from 'react-native';
import DraggableFlatList, { ScaleDecorator } from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { haptics } from '@/services/haptics';

import type { PhotoRowProps } from './PhotoRow';
import { DRAG_DISTANCE, PhotoTile } from './PhotoTile';

/** As far as a tile can grow within its cell. */
const LIFTED_SCALE = 1.07;

export function DraggablePhotoRow({ photos, side, onOpen, onArrange }: PhotoRowProps) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <DraggableFlatList
        horizontal
        testID="draggable-photos"
        scrollEnabled={false}
        keyboardShouldPersistTaps="handled"
        // The list's gesture ends the tile's press, so it must begin only after that has lifted the tile.
        activationDistance={3 * DRAG_DISTANCE}
        contentContainerStyle={styles.content}
        data={photos}
        keyExtractor={({ id }) => id}
        onDragBegin={haptics.tap}
        onDragEnd={({ data }) => onArrange(data.map(({ id }) => id))}
        renderItem={({ item, drag }) => {
          const index = photos.indexOf(item);
          return (
            <ScaleDecorator activeScale={LIFTED_SCALE}>
              <PhotoTile photo={item} index={index} side={side} onPress={() => onOpen(index)} onDrag={drag} />
            </ScaleDecorator>
          );
        }}
      />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flexGrow: 0 },
  // A browser would otherwise take a sideways drag for scrolling, and cancel it.
  content: { touchAction: 'pan-y' },
});
