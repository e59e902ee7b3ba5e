import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/hooks/useTheme';

interface DarkRoomProps {
  title: string;
  /** Beside the title. */
  actions?: ReactNode;
  /** Under the thumb. */
  footer: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** The dark full screen in which photos are taken and looked at. */
export function DarkRoom({ title, actions, footer, onClose, children }: DarkRoomProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <View onAccessibilityEscape={onClose} style={[styles.room, { paddingTop: top, paddingBottom: bottom }]}>
        <View style={styles.bar}>
          <IconButton icon={X} variant="onDark" label={t('common.close')} onPress={onClose} />
          <Text variant="subheading" tone="onDark" heading={2} aria-live="polite" style={styles.title}>
            {title}
          </Text>
          {actions}
        </View>
        <View style={styles.stage}>{children}</View>
        <View style={[styles.bar, styles.footer]}>{footer}</View>
      </View>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, space, column }) => ({
  room: { flex: 1, backgroundColor: colors.scanner },
  bar: {
    ...column,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.edge,
    paddingVertical: space.md,
  },
  footer: { flexWrap: 'wrap' },
  title: { flex: 1 },
  stage: { flex: 1, overflow: 'hidden' },
}));
