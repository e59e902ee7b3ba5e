import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { TextField } from '@/components/ui/TextField';
import { LIMITS } from '@domain/limits';

const COMMON_REASONS = ['customerAsked', 'soldOut', 'weather', 'calledOff'] as const;

/** Pasted text can hold control characters, for which the server would later refuse the queued step. */
const CONTROL_CHARACTERS = /\p{Cc}/gu;

interface CancelReasonProps {
  reason: string;
  missing: boolean;
  onChange: (reason: string) => void;
}

/** A common reason fills the field, where the seller can add to it. */
export function CancelReason({ reason, missing, onChange }: CancelReasonProps) {
  const { t } = useTranslation();
  const choices = COMMON_REASONS.map((name) => t(`reservations.reason.${name}`));
  return (
    <>
      <ChipRow wrap label={t('reservations.reason.common')}>
        {choices.map((choice) => (
          <Chip key={choice} label={choice} selected={reason === choice} onPress={() => onChange(choice)} />
        ))}
      </ChipRow>
      <TextField
        label={t('reservations.reason.label')}
        placeholder={t('reservations.reason.placeholder')}
        error={missing ? t('reservations.reason.missing') : undefined}
        maxLength={LIMITS.reason}
        enterKeyHint="done"
        value={reason}
        onChangeText={(text) => onChange(text.replace(CONTROL_CHARACTERS, ' '))}
      />
    </>
  );
}
