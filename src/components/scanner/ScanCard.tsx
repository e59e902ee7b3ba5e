import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useRefreshing } from '@/hooks/useRefreshing';
import type { Scan, ScanOutcome } from '@/sync/scanCheck';
import { isFinal } from '@domain/statusTable';

import { CheckNote } from './CheckNote';
import { Goods } from './Goods';
import { HandOverActions } from './HandOverActions';
import { Panel } from './Panel';
import { Refusal } from './Refusal';
import { VerdictBand } from './VerdictBand';

interface ScanCardProps {
  scan: Scan;
  outcome: ScanOutcome;
  handingOver: boolean;
  onHandOver: (scan: Scan) => void;
  onClose: () => void;
}

export function ScanCard({ scan, outcome, handingOver, onHandOver, onClose }: ScanCardProps) {
  const { t } = useTranslation();
  const { verdict, reservation, phase } = outcome;
  const { refreshing, refresh } = useRefreshing(scan.askAgain);
  const toServe = reservation && !isFinal(reservation.status) ? reservation : null;
  const advised = verdict === 'wrong_seller' || verdict === 'unknown_code' || verdict === 'uncheckable';

  // The view shows a hand-over an instant before its card closes, which must not flash red.
  if (handingOver && verdict === 'already_collected') return null;

  const foot = toServe ? (
    <HandOverActions
      reservation={toServe}
      busy={handingOver}
      onHandOver={() => onHandOver(scan)}
      onClose={onClose}
    />
  ) : (
    <>
      {verdict === 'uncheckable' && (
        <Button
          variant="tint"
          icon={RotateCw}
          label={t('common.retry')}
          busy={refreshing}
          onPress={refresh}
        />
      )}
      <Button variant="ink" icon={ScanLine} label={t('scanner.scanNext')} onPress={onClose} />
    </>
  );

  return (
    <Panel
      label={t('scanner.result')}
      head={<VerdictBand verdict={verdict} reservation={reservation} />}
      foot={foot}
    >
      {advised && <Text>{t(`scanner.advice.${verdict}`)}</Text>}
      {reservation && (toServe ? <Goods reservation={toServe} /> : <Refusal reservation={reservation} />)}
      {reservation && <CheckNote id={reservation.id} phase={phase} />}
    </Panel>
  );
}
