import { useTranslation } from 'react-i18next';

import type { LeaveGuard } from '@/hooks/useLeaveGuard';

import { ConfirmSheet } from './ConfirmSheet';

interface LeaveSheetProps {
  guard: LeaveGuard;
  /** Runs when the seller gives the changes up, for example to drop a stored draft. */
  onDiscard?: () => void;
}

export function LeaveSheet({ guard, onDiscard }: LeaveSheetProps) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      destructive
      open={guard.asking}
      title={t('common.leave.title')}
      message={t('common.leave.message')}
      confirmLabel={t('common.leave.discard')}
      dismissLabel={t('common.leave.stay')}
      onClose={guard.stay}
      onConfirm={() => {
        onDiscard?.();
        guard.leave();
      }}
    />
  );
}
