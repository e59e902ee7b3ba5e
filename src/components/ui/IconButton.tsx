import type { LucideIcon } from 'lucide-react-native';

import type { TextTone } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const TONES = {
  outlined: 'default',
  primary: 'onBrand',
  tint: 'brand',
  plain: 'default',
  onDark: 'onDark',
} satisfies Record<string, TextTone>;

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  /** What a screen reader calls it. */
  label: string;
  variant?: keyof typeof TONES;
}

export function IconButton({ icon, label, variant = 'outlined', style, ...rest }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, styles[variant], rest.disabled && styles.disabled, style]}
      {...rest}
    >
      <Icon icon={icon} tone={TONES[variant]} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, size, opacity }) => ({
  button: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.divider },
  primary: { backgroundColor: colors.brand },
  tint: { backgroundColor: colors.brandTint },
  plain: {},
  onDark: { backgroundColor: colors.onDarkFaint },
  disabled: { opacity: opacity.disabled },
}));
