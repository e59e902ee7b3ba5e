import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TIGHT_TEXT_SCALE } from '@/constants/typography';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { createStyles, useTheme } from '@/hooks/useTheme';
import { haptics } from '@/services/haptics';
import { guardTaps } from '@/stores/tapGuard';
import type { ScanOutcome } from '@/sync/scanCheck';
import { isFinal } from '@domain/statusTable';

/** In the largest type, a name with more letters would push the goods out of view. */
const LONG_NAME = 20;

const REFUSED = { ground: 'scanRefused', icon: CircleX, haptic: 'error' } as const;
const LOOKS = {
  valid: { ground: 'scanValid', icon: CircleCheck, haptic: 'success' },
  checking: { ground: 'scanNeutral', icon: Hourglass, haptic: 'tap' },
  uncheckable: { ground: 'scanWarning', icon: CloudOff, haptic: 'warning' },
  not_confirmed: { ...REFUSED, haptic: 'warning' },
  already_collected: REFUSED,
  cancelled: REFUSED,
  no_show: REFUSED,
  wrong_seller: REFUSED,
  unknown_code: REFUSED,
} as const;

/** The verdict as a colour, a word, a vibration and an announcement. */
export function VerdictBand({ verdict, reservation }: Omit<ScanOutcome, 'phase'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { ground, icon } = LOOKS[verdict];
  const title = t(`scanner.verdict.${verdict}`);
  const format = useFormat();
  const today = useToday();
  const ending = reservation && isFinal(reservation.status) ? reservation.history.at(-1) : undefined;
  const endedAt = ending && format.moment(ending.at, today);
  const customer = ending ? null : reservation;
  useAnnouncement([title, reservation?.customerName, endedAt].filter(Boolean).join('. '));

  useEffect(() => {
    haptics[LOOKS[verdict].haptic]();
    // A finger that is on its way down was aimed at what stood here before.
    guardTaps();
  }, [verdict]);

  return (
    <View role="alert" style={[styles.band, { backgroundColor: colors[ground] }]}>
      <Icon icon={icon} size="xl" tone="onDark" />
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text variant={customer ? 'subheading' : 'heading'} tone="onDark" heading={2}>
            {title}
          </Text>
          {customer && (
            <Text tone="onDark">{`${customer.code} · ${t('scanner.items', { count: customer.items.length })}`}</Text>
          )}
        </View>
        {customer && (
          <Text
            variant={customer.customerName.length > LONG_NAME ? 'heading' : 'title'}
            tone="onDark"
            maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
          >
            {customer.customerName}
          </Text>
        )}
        {!!endedAt && <Text tone="onDark">{endedAt}</Text>}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ space }) => ({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.edge,
    paddingVertical: space.lg,
  },
  texts: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
}));
