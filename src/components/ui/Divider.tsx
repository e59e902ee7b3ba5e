import { View } from 'react-native';

import { createStyles } from '@/hooks/useTheme';

export function Divider() {
  return <View style={useStyles().line} />;
}

const useStyles = createStyles(({ colors }) => ({ line: { height: 1, backgroundColor: colors.divider } }));
