import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ToSyncBadge } from '@/components/reservations/ToSyncBadge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/hooks/useTheme';
import type { ScanOutcome } from '@/sync/scanCheck';

const ICONS = { asking: Hourglass, answered: CloudCheck, unanswered: CloudOff };

/** Whether the server has had its say. The line is always there, so that the card does not jump when it has. */
export function CheckNote({ id, phase }: { id: string; phase: ScanOutcome['phase'] }) {
  const { t } = useTranslation();
  const tone = phase === 'unanswered' ? 'warning' : 'muted';
  return (
    <View style={useStyles().note}>
      <Icon icon={ICONS[phase]} size="sm" tone={tone} />
      <Text variant={phase === 'unanswered' ? 'label' : 'caption'} tone={tone}>
        {t(`scanner.check.${phase}`)}
      </Text>
      <ToSyncBadge id={id} />
    </View>
  );
}

const useStyles = createStyles(({ space }) => ({
  note: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
}));
