import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormField } from '@/components/ui/FormField';
import type { SlotControl } from '@/hooks/slots/useSlotEditor';
import { readTime } from '@domain/typedInput';

const NAMED_PROBLEMS = [
  'no_such_time',
  'skipped',
  'skipped_later',
  'not_after_start',
  'in_the_past',
] as const;

/** Takes `930` or `14h30`, and shows how it was understood once the seller moves on. */
export function TimeField({ control, name }: { control: SlotControl; name: 'start' | 'end' }) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name }).field;

  function tidy() {
    const time = readTime(value);
    if (time.ok && time.value !== value) onChange(time.value);
  }

  const describe = (code: string) =>
    t(`slots.problem.${NAMED_PROBLEMS.find((named) => named === code) ?? 'time'}`);

  return (
    <FormField
      control={control}
      name={name}
      label={t(`slots.editor.${name}`)}
      inputMode="decimal"
      selectTextOnFocus
      style={styles.half}
      describeError={describe}
      onBlur={tidy}
    />
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
