import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TextTone } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface RowProps extends Pick<TouchableProps, 'role' | 'aria-label' | 'aria-checked' | 'disabled'> {
  title: string;
  subtitle?: string;
  tone?: TextTone;
  /** An icon, tile or avatar. */
  left?: ReactNode;
  /** A value or badge. It takes the place of the chevron that a pressable row has; `null` leaves it empty. */
  right?: ReactNode;
  /** A control of its own, set beside the pressable part and never inside it. */
  control?: ReactNode;
  /** Further lines under the title. */
  children?: ReactNode;
  onPress?: () => void;
}

/** A line of a `Group`. */
export function Row({ title, subtitle, tone, left, right, control, children, onPress, ...rest }: RowProps) {
  const styles = useStyles();
  const leadsOn = onPress && right === undefined && !control;
  const content = (
    <>
      {left}
      <View style={styles.texts}>
        <Text variant={subtitle || children ? 'strong' : 'body'} tone={tone}>
          {title}
        </Text>
        {children}
        {!!subtitle && (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {leadsOn ? <Icon icon={ChevronRight} tone="muted" /> : right}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} style={[styles.main, rest.disabled && styles.disabled]} {...rest}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {control}
    </View>
  );
}

const useStyles = createStyles(({ space, radius, size, opacity }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.field,
    paddingVertical: space.md,
    borderRadius: radius.small,
  },
  texts: { flex: 1 },
  disabled: { opacity: opacity.disabled },
}));
