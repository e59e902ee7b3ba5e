import { useRouter } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { ScrollBody } from '@/components/ui/ScrollBody';

export default function NotFoundScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Page title={t('common.notFound.title')}>
      <ScrollBody>
        <EmptyState
          icon={Signpost}
          heading={1}
          title={t('common.notFound.title')}
          message={t('common.notFound.message')}
          action={{ label: t('common.notFound.home'), onPress: () => router.replace('/') }}
        />
      </ScrollBody>
    </Page>
  );
}
