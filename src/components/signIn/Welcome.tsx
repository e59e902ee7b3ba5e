import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Gradient } from '@/components/ui/Gradient';
import { Mark } from '@/components/ui/Mark';
import { Text } from '@/components/ui/Text';
import { createStyles, useTheme } from '@/hooks/useTheme';

const SHARE_OF_WINDOW = 0.32;

export function Welcome() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { size } = useTheme();
  const { height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();

  return (
    <Gradient style={[styles.hero, { minHeight: height * SHARE_OF_WINDOW, paddingTop: top }]}>
      <View style={styles.words}>
        <Mark size={size.thumbnail} tone="onDark" />
        <Text variant="display" tone="onDark" heading={1}>
          {t('common.appName')}
        </Text>
        <Text tone="onDark">{t('signIn.tagline')}</Text>
      </View>
    </Gradient>
  );
}

const useStyles = createStyles(({ space, radius, shadow, column }) => ({
  hero: {
    ...shadow.hero,
    justifyContent: 'flex-end',
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  words: { ...column, gap: space.xs, paddingHorizontal: space.edge, paddingVertical: space.xl },
}));
