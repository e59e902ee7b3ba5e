import Constants from 'expo-constants';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';

export function AppGroup() {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <Group>
      <Row title={t('sync.title')} onPress={() => router.push('/sync')} />
      <Row title={t('settings.version')} right={<Text tone="muted">{Constants.expoConfig?.version}</Text>} />
    </Group>
  );
}
