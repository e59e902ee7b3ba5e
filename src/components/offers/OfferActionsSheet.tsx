import Copy from 'lucide-react-native/icons/copy';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Group } from '@/components/ui/Group';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { type OfferActionEvents, useOfferActions } from '@/hooks/offers/useOfferActions';
import type { Offer } from '@domain/schemas/offer';

/** One sheet through all steps: iOS will not present a second while the first is leaving. */
export function OfferActionsSheet({ offer, ...events }: OfferActionEvents & { offer: Offer }) {
  const { t } = useTranslation();
  const { step, setStatus, duplicate, askToDelete, remove } = useOfferActions(offer, events);
  const { onClose } = events;
  const active = offer.status === 'active';

  return (
    <Sheet title={step.name === 'menu' ? offer.name : t(`offers.delete.${step.name}`)} onClose={onClose}>
      {step.name === 'menu' && (
        <Group>
          <Row
            title={t(active ? 'offers.actions.pause' : 'offers.actions.activate')}
            subtitle={t(active ? 'offers.actions.pauseHint' : 'offers.actions.activateHint')}
            left={<IconTile icon={active ? Pause : Play} />}
            right={null}
            onPress={() => setStatus(active ? 'paused' : 'active')}
          />
          <Row
            title={t('offers.actions.duplicate')}
            subtitle={t('offers.actions.duplicateHint')}
            left={<IconTile icon={Copy} />}
            right={null}
            onPress={duplicate}
          />
          <Row
            tone="danger"
            title={t('common.delete')}
            subtitle={t('offers.actions.deleteHint')}
            left={<IconTile icon={Trash} tone="danger" />}
            right={null}
            onPress={askToDelete}
          />
        </Group>
      )}
      {step.name === 'confirm' && (
        <>
          <Text tone="muted">{t('offers.delete.message', { name: offer.name })}</Text>
          {step.problem && <Callout tone="error" message={t(`offers.problem.${step.problem}`)} />}
          <Button variant="danger" label={t('offers.delete.action')} busy={step.deleting} onPress={remove} />
          <Button variant="plain" label={t('common.notNow')} onPress={onClose} />
        </>
      )}
      {step.name === 'reserved' && (
        <>
          <Text tone="muted" role="alert">
            {t('offers.delete.heldBy', { count: step.count })}{' '}
            {t(active ? 'offers.delete.pauseInstead' : 'offers.delete.alreadyPaused')}
          </Text>
          {active && (
            <Button icon={Pause} label={t('offers.actions.pause')} onPress={() => setStatus('paused')} />
          )}
          <Button variant="plain" label={t('common.notNow')} onPress={onClose} />
        </>
      )}
    </Sheet>
  );
}
