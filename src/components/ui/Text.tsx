import mapValues from 'lodash/mapValues';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { TextTone } from '@/constants/theme';
import type { TextVariant } from '@/constants/typography';
import { createStyles } from '@/hooks/useTheme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: TextTone;
  align?: 'center' | 'right';
  /** Makes the text a heading of this level for screen readers. */
  heading?: 1 | 2 | 3;
}

export function Text({ variant = 'body', tone = 'default', align, heading, style, ...rest }: TextProps) {
  const styles = useStyles();
  const tones = useTones();
  return (
    <NativeText
      role={heading && 'heading'}
      aria-level={heading}
      style={[styles[variant], align && styles[align], tones[tone], style]}
      {...rest}
    />
  );
}

const useStyles = createStyles(({ typography }) => ({
  ...typography,
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
}));

const useTones = createStyles(({ foreground }) => mapValues(foreground, (color) => ({ color })));
