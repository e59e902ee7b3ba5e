import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { createStyles } from '@/hooks/useTheme';

import { Icon } from './Icon';

/** The box alone. The row around it is the control: a `Touchable` with the role `checkbox` and `aria-checked`. */
export function Checkbox({ checked }: { checked: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.box, checked && styles.checked]}>
      {checked && <Icon icon={Check} size="sm" tone="onBrand" />}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, iconSize }) => ({
  box: {
    width: iconSize.lg,
    height: iconSize.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.small,
    borderColor: colors.outline,
  },
  checked: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
