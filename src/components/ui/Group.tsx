import { Children, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles } from '@/hooks/useTheme';

import { Divider } from './Divider';

/** A card of rows with a divider between each two. */
export function Group({ children, style, ...rest }: ViewProps) {
  const styles = useStyles();
  return (
    <View style={[styles.item, styles.first, styles.last, styles.raised, style]} {...rest}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </View>
  );
}

interface GroupItemProps {
  first: boolean;
  last: boolean;
  children: ReactNode;
}

/** One slice of a group, for lists that draw their rows one by one. */
export function GroupItem({ first, last, children }: GroupItemProps) {
  const styles = useStyles();
  return (
    <View style={[styles.item, styles.outlined, first && styles.first, last && styles.last]}>
      {!first && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, space, radius, shadow }) => ({
  item: { paddingHorizontal: space.lg, borderColor: colors.card, backgroundColor: colors.card },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  raised: shadow.card,
  // A slice's shadow would fall on its neighbours, so an outline stands in for it.
  outlined: { borderLeftWidth: 1, borderRightWidth: 1, borderColor: colors.divider },
}));
