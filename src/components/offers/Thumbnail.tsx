import ImageIcon from 'lucide-react-native/icons/image';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import type { AlbumPhoto } from '@/hooks/offers/useAlbum';
import { createStyles } from '@/hooks/useTheme';

import { PhotoImage } from './PhotoImage';

interface ThumbnailProps {
  photo: AlbumPhoto | undefined;
  side: number;
}

export function Thumbnail({ photo, side }: ThumbnailProps) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, { width: side, height: side }]}>
      <Icon icon={photo ? ImageIcon : ShoppingBasket} size="lg" tone="brand" />
      {photo && <PhotoImage photo={photo} />}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.field,
    backgroundColor: colors.brandTint,
    // A browser would answer a long press on the picture with its own menu.
    pointerEvents: 'none',
  },
}));
