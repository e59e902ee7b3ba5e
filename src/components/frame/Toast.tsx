import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Rise } from '@/components/ui/Motion';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createStyles } from '@/hooks/useTheme';
import { dismissToast, type ShownToast } from '@/stores/toasts';

const ICONS = { success: CircleCheck, info: Info, error: CircleAlert };

export function Toast({ id, text, tone = 'success', action, onPress }: ShownToast) {
  const styles = useStyles();
  useAnnouncement(text);

  const dismissAnd = (act: () => void) => () => {
    dismissToast(id);
    act();
  };

  const message = (
    <>
      <Icon icon={ICONS[tone]} tone="onDark" />
      <Text variant="control" tone="onDark" style={styles.text}>
        {text}
      </Text>
    </>
  );

  return (
    <Rise style={[styles.toast, tone === 'error' && styles.error, !action && !onPress && styles.passive]}>
      {onPress ? (
        <Touchable onPress={dismissAnd(onPress)} style={styles.message}>
          {message}
          <Icon icon={ChevronRight} tone="onDark" />
        </Touchable>
      ) : (
        <View style={styles.message}>{message}</View>
      )}
      {action && <Button compact variant="tint" label={action.label} onPress={dismissAnd(action.onPress)} />}
    </Rise>
  );
}

const useStyles = createStyles(({ colors, space, radius, size, shadow }) => ({
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    padding: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.ink,
    ...shadow.floating,
  },
  error: { backgroundColor: colors.scanRefused },
  // A toast that only informs lets taps through to what lies under it.
  passive: { pointerEvents: 'none' },
  message: {
    flexGrow: 1,
    flexBasis: '55%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.touch,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.field,
  },
  text: { flex: 1 },
}));
