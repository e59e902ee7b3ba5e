import Flashlight from 'lucide-react-native/icons/flashlight';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import ScanLine from 'lucide-react-native/icons/scan-line';
import X from 'lucide-react-native/icons/x';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { ScreenBannerContext } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TIGHT_TEXT_SCALE } from '@/constants/typography';
import { useGoBack } from '@/hooks/useGoBack';
import { createStyles } from '@/hooks/useTheme';

interface ScannerHeaderProps {
  hasCamera: boolean;
  typing: boolean;
  torch: boolean;
  onTyping: (typing: boolean) => void;
  onTorch: (on: boolean) => void;
}

export function ScannerHeader({ hasCamera, typing, torch, onTyping, onTorch }: ScannerHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const leave = useGoBack('/');
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.shade}>
      <View style={styles.header}>
        <View style={styles.row}>
          <IconButton variant="onDark" icon={X} label={t('scanner.close')} onPress={leave} />
          <Text
            variant="heading"
            tone="onDark"
            heading={1}
            maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
            style={styles.title}
          >
            {t('scanner.title')}
          </Text>
          {(hasCamera || !typing) && (
            <IconButton
              variant="onDark"
              icon={typing ? ScanLine : KeyboardIcon}
              label={t(typing ? 'scanner.backToCamera' : 'scanner.enterCode')}
              onPress={() => onTyping(!typing)}
            />
          )}
          {hasCamera && (
            <IconButton
              role="switch"
              aria-checked={torch}
              variant={torch ? 'tint' : 'onDark'}
              icon={Flashlight}
              label={t('scanner.torch')}
              onPress={() => onTorch(!torch)}
            />
          )}
        </View>
        {use(ScreenBannerContext)}
      </View>
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors, space, column }) => ({
  // The camera may look at a sunlit sky.
  shade: { backgroundColor: colors.scrim },
  header: { ...column, gap: space.sm, paddingHorizontal: space.edge, paddingVertical: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
}));
