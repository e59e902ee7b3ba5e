import type { LucideIcon } from 'lucide-react-native';
import { use, useEffect, useRef } from 'react';
import type { View } from 'react-native';
import { Chip as PaperChip } from 'react-native-paper';

import { createStyles } from '@/hooks/useTheme';

import { RevealChipContext } from './ChipRow';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { usePaperTheme } from './usePaperTheme';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  /** One choice of a `ChipRow` unless given. A chip that opens something is a `button`. */
  role?: 'radio' | 'checkbox' | 'button';
  icon?: LucideIcon;
  'aria-label'?: string;
}

/** Paper draws the chip. It cannot tell a browser that it is selected, so the control around it is ours. */
export function Chip({ label, selected = false, role = 'radio', icon, ...rest }: ChipProps) {
  const styles = useStyles();
  const paperTheme = usePaperTheme();
  const chip = useRef<View>(null);
  const reveal = use(RevealChipContext);

  // Counts that arrive later widen the labels.
  useEffect(() => {
    if (selected && chip.current) reveal?.(chip.current);
  }, [selected, label, reveal]);

  return (
    <Touchable
      ref={chip}
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      style={styles.target}
      {...rest}
    >
      <PaperChip
        aria-hidden
        accessibilityRole="none"
        mode="outlined"
        theme={paperTheme}
        icon={icon && (() => <Icon icon={icon} size="sm" tone={selected ? 'onBrand' : 'default'} />)}
        style={[styles.chip, icon && styles.withIcon, selected && styles.selected]}
        textStyle={[styles.label, icon && styles.labelAfterIcon, selected && styles.selectedLabel]}
      >
        {label}
      </PaperChip>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, space, radius }) => ({
  target: { maxWidth: '100%', borderRadius: radius.pill },
  chip: { borderWidth: 1, borderRadius: radius.pill, borderColor: colors.divider, pointerEvents: 'none' },
  withIcon: { paddingLeft: space.xs },
  selected: { borderColor: colors.brand, backgroundColor: colors.brand },
  label: {
    minWidth: space.edge,
    minHeight: 0,
    marginVertical: space.md,
    marginLeft: space.md,
    marginRight: space.md,
    textAlign: 'center',
    color: colors.text,
  },
  labelAfterIcon: { marginLeft: space.sm },
  selectedLabel: { color: colors.onBrand },
}));
