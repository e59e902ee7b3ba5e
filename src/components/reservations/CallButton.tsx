import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { showToast } from '@/stores/toasts';
import { formatPhone, phoneLink } from '@domain/phone';
import type { Reservation } from '@domain/schemas/reservation';

interface CallButtonProps {
  customer: Pick<Reservation, 'customerName' | 'customerPhone'>;
  iconOnly?: boolean;
}

/** Draws nothing for a customer who left no number. */
export function CallButton({ customer: { customerName, customerPhone }, iconOnly }: CallButtonProps) {
  const { t } = useTranslation();
  const link = phoneLink(customerPhone);
  if (!link) return null;

  const label = t('reservations.call', { name: customerName });
  const call = () =>
    void Linking.openURL(link).catch(() =>
      showToast({ tone: 'error', text: t('reservations.cannotCall', { phone: formatPhone(customerPhone) }) }),
    );

  return iconOnly ? (
    <IconButton variant="tint" icon={Phone} label={label} onPress={call} />
  ) : (
    <Button compact variant="tint" icon={Phone} label={label} onPress={call} />
  );
}
