import { useTranslation } from 'react-i18next';

import { StepperField, type StepperFieldProps } from '@/components/ui/StepperField';
import { LIMITS } from '@domain/limits';
import type { Unit } from '@domain/quantity';

interface StockFieldProps extends Omit<StepperFieldProps, 'label' | 'min' | 'max' | 'error'> {
  unit: Unit;
  /** What `readStock` found wrong. */
  problem: string | undefined;
}

export function StockField({ unit, problem, ...field }: StockFieldProps) {
  const { t } = useTranslation();
  const outOfRange = problem === 'too_small' || problem === 'too_large';
  const error = outOfRange ? t('offers.stock.outOfRange', { max: LIMITS.stock }) : t('offers.stock.notWhole');
  return (
    <StepperField
      label={t('offers.stock.label')}
      placeholder="∞"
      hint={field.value.trim() ? t(`offers.stock.countedIn.${unit}`) : t('offers.stock.emptyMeansUnlimited')}
      error={problem && error}
      min={0}
      max={LIMITS.stock}
      {...field}
    />
  );
}
