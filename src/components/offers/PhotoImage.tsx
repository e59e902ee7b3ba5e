import { Image, type ImageProps } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { AlbumPhoto } from '@/hooks/offers/useAlbum';
import { usePhotoFile } from '@/hooks/offers/usePhotoFile';
import { useSyncStatus } from '@/hooks/useShop';
import { fileAddress } from '@/services/backend/address';

interface PhotoImageProps extends Pick<ImageProps, 'onLoad'> {
  photo: AlbumPhoto;
  /** All of the picture at its full size, where otherwise its thumbnail fills the frame. */
  whole?: boolean;
}

/** Fills its parent with a photo, from the server or from this phone. */
export function PhotoImage({ photo: { id, arrived, preview }, whole, onLoad }: PhotoImageProps) {
  const file = usePhotoFile(arrived || preview ? undefined : id);
  const [failed, setFailed] = useState(false);
  const loadAgain = useSyncStatus(({ offline }) => failed && !offline);
  const thumbnail = arrived && fileAddress(arrived.thumbnailUrl);
  const uri = (arrived && whole ? fileAddress(arrived.url) : thumbnail) ?? preview ?? file;

  return (
    <Image
      key={String(loadAgain)}
      accessibilityLabel=""
      source={uri ? { uri } : null}
      placeholder={whole && thumbnail ? { uri: thumbnail } : null}
      placeholderContentFit="contain"
      contentFit={whole ? 'contain' : 'cover'}
      cachePolicy={arrived ? 'memory-disk' : 'memory'}
      recyclingKey={id}
      draggable={false}
      style={StyleSheet.absoluteFill}
      onLoad={onLoad}
      onError={() => setFailed(true)}
    />
  );
}
