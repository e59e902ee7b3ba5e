import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/ErrorState';
import { Page } from '@/components/ui/Page';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { account, useAccount } from '@/stores/account';

/** Shows the screens only while the phone's storage is open to them. */
export function AccountGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { phase } = useAccount();

  if (phase === 'closed') return null;
  if (phase !== 'failed') return children;
  return (
    <Page title={t('common.crash.title')}>
      <ScrollBody>
        <ErrorState
          title={t('common.crash.title')}
          message={t('sync.storageFailed')}
          onRetry={account.open}
        />
      </ScrollBody>
    </Page>
  );
}
