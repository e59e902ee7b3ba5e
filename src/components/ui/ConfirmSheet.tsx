import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends SheetProps {
  message?: string;
  confirmLabel: string;
  /** "Not now" unless given. */
  dismissLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  /** Closing the sheet afterwards is up to the caller. */
  onConfirm: () => void;
}

/** Asks once before a step that cannot be taken back. Children stand between the message and the buttons. */
export function ConfirmSheet({
  message,
  confirmLabel,
  dismissLabel,
  destructive,
  busy,
  onConfirm,
  children,
  ...sheet
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet}>
      {!!message && <Text tone="muted">{message}</Text>}
      {children}
      <Button
        label={confirmLabel}
        variant={destructive ? 'danger' : 'primary'}
        busy={busy}
        onPress={() => onConfirm()}
      />
      <Button label={dismissLabel ?? t('common.notNow')} variant="plain" onPress={() => sheet.onClose()} />
    </Sheet>
  );
}
