import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStyles } from '@/hooks/useTheme';

interface AddPhotoButtonProps {
  icon: LucideIcon;
  source: string;
  /** For an offer with no photo yet. */
  large: boolean;
  onPress: () => void;
}

export function AddPhotoButton({ icon, source, large, onPress }: AddPhotoButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('offers.photos.addFrom', { source })}
      style={[styles.button, large && styles.large]}
      onPress={onPress}
    >
      <Icon icon={icon} tone="brand" size={large ? 'lg' : 'md'} />
      <Text variant="label" tone="muted">
        {source}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, space, radius, size }) => ({
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minWidth: size.illustration,
    minHeight: size.touch,
    padding: space.xs,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.brand,
    borderRadius: radius.field,
  },
  large: { flexDirection: 'column', minHeight: size.illustration },
}));
