import AppWindow from 'lucide-react-native/icons/app-window';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Page } from '@/components/ui/Page';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { account, useAccount, useTabState, workingTab } from '@/stores/account';

function Obstacle() {
  const { t } = useTranslation();
  const tab = useTabState();

  if (tab === 'working') {
    return (
      <ErrorState
        heading={1}
        title={t('common.crash.title')}
        message={t('sync.storageFailed')}
        onRetry={account.open}
      />
    );
  }
  if (tab === 'insecure') {
    return (
      <EmptyState
        icon={ShieldAlert}
        heading={1}
        tone="warning"
        title={t('sync.insecure.title')}
        message={t('sync.insecure.message')}
      />
    );
  }
  return (
    <EmptyState
      icon={AppWindow}
      heading={1}
      title={t('sync.otherTab.title')}
      message={t('sync.otherTab.message')}
      action={{ label: t('sync.otherTab.useHere'), busy: tab === 'takingOver', onPress: workingTab.takeOver }}
    />
  );
}

/** Shows the screens only while the phone's storage is open to them. */
export function AccountGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { phase } = useAccount();
  const tab = useTabState();

  if (tab === 'working' && phase !== 'failed') return phase === 'closed' ? null : children;
  return (
    <Page title={t('sync.paused')}>
      <ScrollBody>
        <Obstacle />
      </ScrollBody>
    </Page>
  );
}
