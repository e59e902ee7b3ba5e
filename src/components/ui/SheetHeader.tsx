import X from 'lucide-react-native/icons/x';
import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TIGHT_TEXT_SCALE } from '@/constants/typography';
import { createStyles } from '@/hooks/useTheme';

import { IconButton } from './IconButton';
import { Text } from './Text';

/** The bottom sheet renders its handle without any props of ours. */
export const SheetHeaderContext = createContext<{ title: string; dismiss?: () => void }>({ title: '' });

/** The part of a sheet by which it is dragged. */
export function SheetHeader() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, dismiss } = use(SheetHeaderContext);
  return (
    <View style={styles.header}>
      <View style={styles.grip} />
      <View style={styles.row}>
        <Text variant="heading" heading={2} maxFontSizeMultiplier={TIGHT_TEXT_SCALE} style={styles.title}>
          {title}
        </Text>
        <IconButton icon={X} label={t('common.close')} onPress={dismiss} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, space, radius, size }) => ({
  header: { gap: space.xs, paddingHorizontal: space.edge, paddingVertical: space.sm },
  grip: {
    alignSelf: 'center',
    width: size.touch,
    height: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.divider,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  // Without a least width, a browser lets one long word push the close button out.
  title: { flex: 1, minWidth: 0 },
}));
