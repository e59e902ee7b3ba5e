import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useSyncStatus } from '@/hooks/useShop';
import { account } from '@/stores/account';

/** Warns first if actions are waiting, or if the seller could not get back in for want of signal. */
export function SignOutButton() {
  const { t } = useTranslation();
  const count = useSyncStatus((status) => status.waiting.length);
  const offline = useSyncStatus((status) => status.offline);
  const [step, setStep] = useState<'asking' | 'leaving' | null>(null);
  const risky = count > 0 || offline;
  // The queue may drain while the sheet is open, which leaves nothing to warn of.
  if (step === 'asking' && !risky) setStep(null);

  function signOut() {
    setStep('leaving');
    void account.signOut();
  }

  return (
    <>
      <Button
        label={t('sync.signOut.label')}
        variant="danger"
        icon={LogOut}
        busy={step === 'leaving'}
        onPress={risky ? () => setStep('asking') : signOut}
      />
      <ConfirmSheet
        open={step === 'asking'}
        title={count > 0 ? t('sync.signOut.title', { count }) : t('sync.signOut.offlineTitle')}
        message={t(count > 0 ? 'sync.signOut.message' : 'sync.signOut.offlineMessage')}
        confirmLabel={t('sync.signOut.confirm')}
        dismissLabel={t('sync.signOut.stay')}
        destructive
        onConfirm={signOut}
        onClose={() => setStep(null)}
      />
    </>
  );
}
