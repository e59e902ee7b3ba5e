import { daysInWeek } from 'date-fns/constants';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { StepperField } from '@/components/ui/StepperField';
import { Toggle } from '@/components/ui/Toggle';
import type { SlotControl } from '@/hooks/slots/useSlotEditor';
import { useFormat } from '@/hooks/useFormat';
import { createStyles } from '@/hooks/useTheme';
import { WEEKS } from '@domain/schemas/slotForm';
import { readCount } from '@domain/typedInput';
import { addDays } from '@domain/zurichTime';

const SUGGESTED_WEEKS = 4;

/** The weekly repeat, with a preview of its dates. */
export function RepeatFields({ control }: { control: SlotControl }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const [repeats, setRepeats] = useState(false);
  const firstDay = useWatch({ control, name: 'day' });
  const { field, fieldState } = useController({ control, name: 'repeatWeeks' });
  const weeks = readCount(field.value, WEEKS);
  const days = Array.from({ length: weeks.ok ? weeks.value : 0 }, (_, week) =>
    addDays(firstDay, week * daysInWeek),
  );

  function toggle(wanted: boolean) {
    setRepeats(wanted);
    field.onChange(String(wanted ? SUGGESTED_WEEKS : 1));
  }

  return (
    <Group>
      <Row
        title={t('slots.editor.repeat')}
        subtitle={t('slots.editor.repeatHint', WEEKS)}
        control={<Toggle label={t('slots.editor.repeat')} value={repeats} onValueChange={toggle} />}
      />
      {repeats && (
        <View style={styles.weeks}>
          <StepperField
            {...WEEKS}
            label={t('slots.editor.weeks')}
            value={field.value}
            error={fieldState.error && t('slots.problem.count', WEEKS)}
            onChangeText={field.onChange}
          />
          <View role="list" aria-label={t('slots.editor.dates')} style={styles.days}>
            {days.map((day) => (
              <View key={day} role="listitem">
                <Badge tone="brand" dot={false} label={format.day(day)} />
              </View>
            ))}
          </View>
        </View>
      )}
    </Group>
  );
}

const useStyles = createStyles(({ space }) => ({
  weeks: { gap: space.md, paddingTop: space.md, paddingBottom: space.lg },
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
}));
