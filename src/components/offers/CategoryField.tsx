import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Group } from '@/components/ui/Group';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { CATEGORIES, isKnownCategory } from '@domain/categories';

interface CategoryFieldProps {
  value: string;
  onChange: (category: string) => void;
}

export function CategoryField({ value, onChange }: CategoryFieldProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  // A category of the marketplace's own stays a choice after another was tried.
  const [categories] = useState(isKnownCategory(value) ? CATEGORIES : [value, ...CATEGORIES]);
  const label = t('offers.form.category');
  const nameOf = (category: string) =>
    isKnownCategory(category) ? t(`offers.category.${category}`) : category;

  function choose(category: string) {
    onChange(category);
    setOpen(false);
  }

  return (
    <>
      <SelectField label={label} value={nameOf(value)} onPress={() => setOpen(true)} />
      <Sheet open={open} title={label} onClose={() => setOpen(false)}>
        <Group role="radiogroup" aria-label={label}>
          {categories.map((category) => (
            <ChoiceRow
              key={category}
              title={nameOf(category)}
              selected={category === value}
              onPress={() => choose(category)}
            />
          ))}
        </Group>
      </Sheet>
    </>
  );
}
