import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useLocationForm } from '@/hooks/settings/useLocationForm';

export function LocationSheet({ open, onClose }: { open: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const { text, error, change, save } = useLocationForm(onClose);
  return (
    <Sheet open={open} title={t('settings.location.title')} onClose={onClose}>
      <TextField
        label={t('settings.location.label')}
        hint={t('settings.location.hint')}
        error={error}
        value={text}
        onChangeText={change}
        enterKeyHint="done"
        onSubmitEditing={save}
      />
      <Button label={t('common.save')} onPress={save} />
    </Sheet>
  );
}
