import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList, { ScaleDecorator } from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { haptics } from '@/services/haptics';

import type { PhotoRowProps } from './PhotoRow';
import { DRAG_DISTANCE, PhotoTile } from './PhotoTile';

/** As far as a tile can grow within its cell. */
const LIFTED_SCALE = 1.07;

export function DraggablePhotoRow({ photos, side, onOpen, onArrange }: PhotoRowProps) {
  const dragging = useRef(false);

  function lift() {
    dragging.current = true;
    haptics.tap();
  }

  function drop(ids: string[]) {
    onArrange(ids);
    // A browser ends a mouse's drag with a click, which must not open a photo.
    setTimeout(() => {
      dragging.current = false;
    });
  }

  function open(index: number) {
    if (!dragging.current) onOpen(index);
  }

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
        onDragBegin={lift}
        onDragEnd={({ data }) => drop(data.map(({ id }) => id))}
        renderItem={({ item, drag }) => {
          const index = photos.indexOf(item);
          return (
            <ScaleDecorator activeScale={LIFTED_SCALE}>
              <PhotoTile photo={item} index={index} side={side} onPress={() => open(index)} onDrag={drag} />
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
