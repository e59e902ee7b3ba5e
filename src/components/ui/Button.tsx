import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';

import type { TextTone } from '@/constants/theme';
import { createStyles, useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const TONES = {
  primary: 'onBrand',
  ink: 'onDark',
  tint: 'brand',
  danger: 'danger',
  plain: 'brand',
} satisfies Record<string, TextTone>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof TONES;
  /** For headers and list rows. */
  compact?: boolean;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses, but keeps the keyboard's focus. */
  busy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  compact,
  icon,
  busy,
  onPress,
  style,
  ...rest
}: ButtonProps) {
  const styles = useStyles();
  const { foreground } = useTheme();
  const tone = TONES[variant];
  return (
    <Touchable
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[
        styles.button,
        styles[variant],
        compact && styles.compact,
        rest.disabled && styles.disabled,
        style,
      ]}
      {...rest}
    >
      {busy && <ActivityIndicator aria-hidden color={foreground[tone]} />}
      {!busy && icon && <Icon icon={icon} tone={tone} />}
      <Text variant={compact ? 'control' : 'button'} tone={tone} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tones, space, radius, size, opacity }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: size.button,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.button,
  },
  compact: { minHeight: size.touch, gap: space.xs, paddingHorizontal: space.md, borderRadius: radius.field },
  primary: { backgroundColor: colors.brand },
  ink: { backgroundColor: colors.ink },
  tint: { backgroundColor: colors.brandTint },
  danger: { backgroundColor: tones.danger.ground },
  plain: {},
  disabled: { opacity: opacity.disabled },
  label: { flexShrink: 1 },
}));
