import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pause from 'lucide-react-native/icons/pause';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { IconButton } from '@/components/ui/IconButton';
import { LeaveSheet } from '@/components/ui/LeaveSheet';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { useOfferEditor } from '@/hooks/offers/useOfferEditor';
import { useShopView } from '@/hooks/useShop';
import { createStyles } from '@/hooks/useTheme';
import type { Opening } from '@/sync/offers/opening';

import { AlbumField } from './AlbumField';
import { OfferActionsSheet } from './OfferActionsSheet';
import { OfferFields } from './OfferFields';
import { StockChoice } from './StockChoice';

export function OfferEditor({ opening }: { opening: Opening }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const editor = useOfferEditor(opening);
  const offer = useShopView((view) => view.offers.get(opening.draft.id));
  const [choosingAction, setChoosingAction] = useState(false);
  const { problem, moved, saving } = editor;

  return (
    <Screen
      title={t(opening.draft.base ? 'offers.edit' : 'offers.new')}
      back="/offers"
      submitCount={editor.submitCount}
      actions={
        offer && (
          <IconButton
            icon={Ellipsis}
            label={t('offers.actions.more')}
            aria-haspopup="dialog"
            onPress={() => setChoosingAction(true)}
          />
        )
      }
      footer={
        <>
          {problem && (
            <Callout tone="error" message={`${t(`offers.problem.${problem}`)} ${t('offers.draft.kept')}`} />
          )}
          <Button
            label={t(problem === 'deleted' ? 'offers.saveAsNew' : 'common.save')}
            busy={saving}
            onPress={problem === 'deleted' ? editor.saveAsNew : editor.save}
          />
        </>
      }
    >
      {opening.resumed && <Callout icon={PencilLine} message={t('offers.draft.resumed')} />}
      {offer?.status === 'paused' && <Callout tone="warning" icon={Pause} message={t('offers.pausedNote')} />}
      <View style={[styles.form, saving && styles.locked]}>
        <AlbumField album={editor.album} />
        <OfferFields control={editor.control} setFocus={editor.setFocus} />
      </View>

      <LeaveSheet guard={editor.guard} onDiscard={editor.discard} />
      {moved && (
        <Sheet title={t('offers.moved.title')} onClose={editor.dismissMoved}>
          <StockChoice moved={moved} onChoose={(figure) => editor.settleStock(moved, figure)} />
        </Sheet>
      )}
      {offer && choosingAction && (
        <OfferActionsSheet
          offer={offer}
          onClose={() => setChoosingAction(false)}
          onDeleted={() => {
            setChoosingAction(false);
            editor.discard();
            editor.finish(t('offers.delete.done'));
          }}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ space }) => ({
  form: { gap: space.md },
  // A change made while a slow save is under way would be lost when the editor closes.
  locked: { pointerEvents: 'none' },
}));
