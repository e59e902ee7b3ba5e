import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { mark } from '@/constants/mark';
import type { TextTone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

/** Gerla's logo. */
export function Mark({ size, tone = 'brand' }: { size: number; tone?: TextTone }) {
  const { foreground } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${mark.side} ${mark.side}`}>
        <Path
          d={mark.path}
          fill="none"
          stroke={foreground[tone]}
          strokeWidth={mark.strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
