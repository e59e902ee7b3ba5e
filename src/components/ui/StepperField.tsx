import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

export interface StepperFieldProps extends Omit<TextFieldProps, 'right'> {
  value: string;
  onChangeText: (text: string) => void;
  min: number;
  max: number;
}

/** A whole number that is typed or stepped. Its value is the text as typed: the form's schema judges it. */
export function StepperField({ min, max, ...field }: StepperFieldProps) {
  const { t } = useTranslation();
  const { label, value, onChangeText } = field;
  // Text that is no number gives NaN, which disables both buttons and so is never overwritten.
  const count = Number(value.replace(/[\s'’]/g, ''));
  const stepTo = (next: number) => onChangeText(String(Math.min(max, Math.max(min, next))));

  return (
    <TextField
      inputMode="numeric"
      selectTextOnFocus
      right={
        <>
          <IconButton
            icon={Minus}
            variant="plain"
            label={t('common.decrease', { label })}
            disabled={!(count > min)}
            onPress={() => stepTo(Math.ceil(count) - 1)}
          />
          <IconButton
            icon={Plus}
            variant="plain"
            label={t('common.increase', { label })}
            disabled={!(count < max)}
            onPress={() => stepTo(Math.floor(count) + 1)}
          />
        </>
      }
      {...field}
    />
  );
}
