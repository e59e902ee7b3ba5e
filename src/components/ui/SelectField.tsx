import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';

import { createStyles } from '@/hooks/useTheme';

import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldProps {
  /** The current choice, in words. */
  value: string;
  icon?: LucideIcon;
  onPress: () => void;
}

/** Looks like a text field and opens a sheet in which to choose: a category, a date. */
export function SelectField({ value, icon = ChevronDown, onPress, ...field }: SelectFieldProps) {
  const styles = useStyles();
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}, ${value}`}
        aria-haspopup="dialog"
        onPress={onPress}
        style={[styles.box, !!field.error && styles.invalid]}
      >
        <Text variant="input" style={styles.value}>
          {value}
        </Text>
        <Icon icon={icon} />
      </Touchable>
    </Field>
  );
}

const useStyles = createStyles(({ colors, space, radius, size }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.field,
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderRadius: radius.field,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  invalid: { borderWidth: 2, borderColor: colors.danger },
  value: { flex: 1 },
}));
