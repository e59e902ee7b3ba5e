import { Controller, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Field } from '@/components/ui/Field';
import { FormField } from '@/components/ui/FormField';
import { size } from '@/constants/spacing';
import type { OfferEditorState } from '@/hooks/offers/useOfferEditor';
import { useFormat } from '@/hooks/useFormat';
import { createStyles } from '@/hooks/useTheme';
import { LIMITS } from '@domain/limits';
import { UNITS } from '@domain/quantity';
import type { PriceProblem } from '@domain/typedInput';

import { CategoryField } from './CategoryField';
import { StockField } from './StockField';

export function OfferFields({ control, setFocus }: Pick<OfferEditorState, 'control' | 'setFocus'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { value: unit, onChange: setUnit } = useController({ control, name: 'unit' }).field;
  // Price and stock share a line only where both have room for their figures.
  const figures = size.thumbnail * useWindowDimensions().fontScale;

  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t('offers.form.name')}
        placeholder={t('offers.form.nameExample')}
        describeError={() => t('offers.form.nameLength', LIMITS.offerName)}
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('price')}
      />
      <View style={styles.pair}>
        <FormField
          control={control}
          name="price"
          label={t('offers.form.price')}
          placeholder="0.00"
          describeError={(problem) =>
            t(`offers.form.priceProblem.${problem as PriceProblem}`, {
              max: format.money(LIMITS.priceRappen),
            })
          }
          inputMode="decimal"
          autoComplete="off"
          style={[styles.half, { flexBasis: 2 * figures }]}
        />
        <Controller
          control={control}
          name="stock"
          render={({ field: { ref, value, onChange }, fieldState }) => (
            <StockField
              ref={ref}
              unit={unit}
              value={value}
              problem={fieldState.error?.message}
              onChangeText={onChange}
              style={[styles.half, { flexBasis: figures + 2 * size.button }]}
            />
          )}
        />
      </View>
      <Field label={t('offers.form.unit')}>
        <ChipRow wrap label={t('offers.form.unit')}>
          {UNITS.map((choice) => (
            <Chip
              key={choice}
              label={t(`format.unit.${choice}`)}
              selected={choice === unit}
              onPress={() => setUnit(choice)}
            />
          ))}
        </ChipRow>
      </Field>
      <Controller
        control={control}
        name="category"
        render={({ field }) => <CategoryField value={field.value} onChange={field.onChange} />}
      />
      <FormField
        multiline
        control={control}
        name="description"
        label={t('offers.form.description')}
        placeholder={t('offers.form.descriptionExample')}
        describeError={() => t('offers.form.descriptionLength', { max: LIMITS.description })}
      />
    </>
  );
}

const useStyles = createStyles(({ space }) => ({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  half: { flexGrow: 1, minWidth: 0 },
}));
