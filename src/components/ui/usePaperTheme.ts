import { useTheme } from '@/hooks/useTheme';

/** Our tokens in Paper's terms. Each Paper component takes them as a prop: a provider would load Paper at start-up. */
export function usePaperTheme() {
  const { scheme, colors, radius, typography } = useTheme();
  return {
    dark: scheme === 'dark',
    roundness: radius.field,
    animation: { scale: 0 },
    fonts: {
      bodyLarge: { ...typography.input, letterSpacing: 0 },
      labelLarge: { ...typography.control, letterSpacing: 0, fontWeight: 'normal' as const },
    },
    colors: {
      primary: colors.brand,
      error: colors.danger,
      background: colors.card,
      surface: colors.card,
      onSurface: colors.text,
      onSurfaceVariant: colors.muted,
      outline: colors.outline,
    },
  };
}
