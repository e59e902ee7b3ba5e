import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useSlotReports } from '@/hooks/slots/useSlotReports';
import { createStyles } from '@/hooks/useTheme';
import type { PickUp } from '@domain/pickUp';

export function ReportButtons({ report, pickUp }: { report: 'packing' | 'takings'; pickUp: PickUp }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { busy, printPackingList, sharePackingList, exportTakings } = useSlotReports(pickUp);

  if (report === 'takings') {
    return (
      <Button icon={FileSpreadsheet} label={t('slots.takings.export')} busy={busy} onPress={exportTakings} />
    );
  }
  return (
    <View style={styles.row}>
      <Button
        icon={Printer}
        label={t('slots.packing.print')}
        busy={busy}
        style={styles.print}
        onPress={printPackingList}
      />
      <IconButton
        variant="tint"
        icon={Share}
        label={t('slots.packing.share')}
        style={styles.share}
        onPress={busy ? undefined : sharePackingList}
      />
    </View>
  );
}

const useStyles = createStyles(({ space, size, radius }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  print: { flex: 1 },
  share: { width: size.button, height: size.button, borderRadius: radius.button },
}));
