import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { createStyles } from '@/hooks/useTheme';

interface SumRowProps {
  label: string;
  detail?: string;
  sum: string;
  large?: boolean;
}

/** A quantity or an amount with its name, read out as one. Large text moves the sum to a line of its own. */
export function SumRow({ label, detail, sum, large }: SumRowProps) {
  const styles = useStyles();

  return (
    <View
      accessible
      role="group"
      aria-label={[label, sum, detail].filter(Boolean).join(', ')}
      style={styles.row}
    >
      <View style={styles.top}>
        <Text variant="strong" style={styles.label}>
          {label}
        </Text>
        <Text variant={large ? 'heading' : 'subheading'}>{sum}</Text>
      </View>
      {!!detail && (
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ space }) => ({
  row: { paddingVertical: space.md },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.md },
  label: { flexGrow: 1, flexBasis: '45%', maxWidth: '100%' },
}));
