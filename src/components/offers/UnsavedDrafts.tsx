import { useIsFocused } from 'expo-router';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Group } from '@/components/ui/Group';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { useShop } from '@/hooks/useShop';
import { createStyles } from '@/hooks/useTheme';

/** Leads back to the work that was open when the app was closed. */
export function UnsavedDrafts({ onOpen }: { onOpen: (draft: { id: string }) => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  // Behind the editor, every keystroke would redraw the list.
  const focused = useIsFocused();
  const drafts = useStore(useShop().drafts.store, (all) => (focused ? all : null));
  if (!drafts?.size) return null;

  return (
    <Group style={styles.group}>
      {[...drafts.values()].map((draft) => (
        <Row
          key={draft.id}
          title={draft.form.name.trim() || t('offers.new')}
          subtitle={t('offers.draft.unsaved')}
          left={<IconTile icon={PencilLine} tone="warning" />}
          onPress={() => onOpen(draft)}
        />
      ))}
    </Group>
  );
}

const useStyles = createStyles(({ space }) => ({ group: { marginBottom: space.md } }));
