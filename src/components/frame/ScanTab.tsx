import { useRouter } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';

import { Gradient } from '@/components/ui/Gradient';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStyles } from '@/hooks/useTheme';

/** The raised tab in the middle. It opens the scanner over the tabs, so closing that returns to the same place. */
export function ScanTab({ narrow }: { narrow: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const router = useRouter();
  return (
    <Touchable role="tab" aria-selected={false} onPress={() => router.navigate('/scan')} style={styles.tab}>
      <Gradient style={[styles.face, narrow && styles.narrow]}>
        <Icon icon={ScanLine} size="lg" tone="onDark" />
        <Text variant="tab" tone="onDark" allowFontScaling={false}>
          {t('common.tabs.scan')}
        </Text>
      </Gradient>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, space, radius, size, shadow }) => ({
  tab: {
    alignSelf: 'flex-start',
    marginTop: -space.lg,
    borderRadius: radius.hero,
    backgroundColor: colors.heroStart,
    ...shadow.hero,
  },
  face: {
    width: size.thumbnail,
    height: size.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    borderRadius: radius.hero,
  },
  narrow: { width: size.button, height: size.button + space.xs },
}));
