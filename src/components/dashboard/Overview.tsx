import { router } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useDashboard } from '@/hooks/dashboard/useDashboard';

import { CountTiles } from './CountTiles';
import { NextPickUp } from './NextPickUp';
import { NoPickUp } from './NoPickUp';
import { Reminders } from './Reminders';

export function Overview() {
  const { t } = useTranslation();
  const dashboard = useDashboard();

  return (
    <>
      {dashboard.next ? <NextPickUp {...dashboard.next} /> : <NoPickUp />}
      <Button
        variant="ink"
        icon={ScanLine}
        label={t('dashboard.scan')}
        onPress={() => router.navigate('/scan')}
      />
      <SectionTitle title={t('format.today')} />
      <CountTiles counts={dashboard.counts} today={dashboard.today} />
      <Reminders {...dashboard} />
    </>
  );
}
