import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/hooks/useTheme';

export function NoPickUp() {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <HeroCard>
      <Text variant="heading" heading={2} tone="onDark">
        {t('dashboard.noSlot.title')}
      </Text>
      <Text tone="onDark">{t('dashboard.noSlot.message')}</Text>
      <Button
        variant="tint"
        icon={Plus}
        label={t('slots.new')}
        style={styles.action}
        onPress={() => router.navigate('/slots/new')}
      />
    </HeroCard>
  );
}

const useStyles = createStyles(({ space }) => ({ action: { marginTop: space.sm } }));
