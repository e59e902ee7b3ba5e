import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { TextTone, Theme } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface IconProps {
  icon: LucideIcon;
  size?: keyof Theme['iconSize'];
  tone?: TextTone;
}

/** Decoration only: the control or the text beside it carries the meaning. */
export function Icon({ icon: Glyph, size = 'md', tone = 'default' }: IconProps) {
  const { iconSize, foreground } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={iconSize[size]} color={foreground[tone]} />
    </View>
  );
}
