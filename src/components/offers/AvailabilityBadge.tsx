import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { Tone } from '@/constants/colors';
import type { Offer } from '@domain/schemas/offer';
import { type Availability, availabilityOf } from '@domain/stock';

const TONES: Record<Availability, Tone> = { active: 'success', paused: 'neutral', sold_out: 'danger' };

export function AvailabilityBadge({ offer }: { offer: Offer }) {
  const { t } = useTranslation();
  const availability = availabilityOf(offer);
  return <Badge tone={TONES[availability]} label={t(`offers.availability.${availability}`)} />;
}
