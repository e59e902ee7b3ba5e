import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormField } from '@/components/ui/FormField';
import type { SlotControl } from '@/hooks/slots/useSlotEditor';
import { createStyles } from '@/hooks/useTheme';
import { LIMITS } from '@domain/limits';

import { DayField } from './DayField';
import { RepeatFields } from './RepeatFields';
import { TimeField } from './TimeField';

/** `slotId` is that of the slot being edited. Only a new one can repeat. */
export function SlotFields({ control, slotId }: { control: SlotControl; slotId?: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const describeText = (max: number) => (code: string) =>
    code === 'too_big' ? t('slots.problem.tooLong', { max }) : t('slots.problem.noLocation');

  return (
    <>
      <DayField control={control} slotId={slotId} />
      <View style={styles.hours}>
        <TimeField control={control} name="start" />
        <TimeField control={control} name="end" />
      </View>
      <FormField
        control={control}
        name="capacity"
        label={t('slots.editor.capacity')}
        hint={t('slots.editor.capacityHint')}
        stepper={LIMITS.capacity}
        describeError={() => t('slots.problem.count', LIMITS.capacity)}
      />
      <FormField
        control={control}
        name="locationLabel"
        label={t('slots.editor.location')}
        describeError={describeText(LIMITS.location)}
      />
      {!slotId && <RepeatFields control={control} />}
      <FormField
        multiline
        control={control}
        name="note"
        label={t('slots.editor.note')}
        describeError={describeText(LIMITS.note)}
      />
    </>
  );
}

const useStyles = createStyles(({ space }) => ({ hours: { flexDirection: 'row', gap: space.sm } }));
