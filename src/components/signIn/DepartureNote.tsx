import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/ui/Callout';
import type { Departure } from '@/sync/account';

/** Why the seller is back here, and what waits for their return. */
export function DepartureNote({ departure: { email, expired, waiting } }: { departure: Departure }) {
  const { t } = useTranslation();
  if (!expired && waiting === 0) return null;
  return (
    <Callout
      tone={waiting > 0 ? 'warning' : 'info'}
      title={expired ? t('signIn.expired') : undefined}
      message={waiting > 0 ? t('signIn.waiting', { count: waiting, email }) : t('signIn.again')}
    />
  );
}
