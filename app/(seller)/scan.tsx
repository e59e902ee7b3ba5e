import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CodeEntry } from '@/components/scanner/CodeEntry';
import { LastHandOver } from '@/components/scanner/LastHandOver';
import { NextCustomer } from '@/components/scanner/NextCustomer';
import { NoCamera } from '@/components/scanner/NoCamera';
import { QrCamera } from '@/components/scanner/QrCamera';
import { ScanCard } from '@/components/scanner/ScanCard';
import { ScannerHeader } from '@/components/scanner/ScannerHeader';
import { Viewfinder } from '@/components/scanner/Viewfinder';
import { Page } from '@/components/ui/Page';
import { useCameraAccess } from '@/hooks/scanner/useCameraAccess';
import { useHandOver } from '@/hooks/scanner/useHandOver';
import { useInView } from '@/hooks/scanner/useInView';
import { useScanDesk } from '@/hooks/scanner/useScanDesk';
import { useBackButton } from '@/hooks/useBackButton';
import { useBottomInset } from '@/hooks/useBottomInset';
import { createStyles } from '@/hooks/useTheme';

export default function ScanScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const inView = useInView();
  const camera = useCameraAccess();
  const { card, nextToken, typing, setTyping, see, open, close, finish } = useScanDesk();
  const { tapped, last, handOver } = useHandOver(finish);
  const [torch, setTorch] = useState(false);
  useBackButton(card && close);

  const entering = !card && (typing || !!camera.problem);
  const aiming = !card && !entering;
  const lastHandOver = last && <LastHandOver reservation={last} />;

  return (
    <Page title={t('scanner.title')} style={styles.page}>
      {inView && <StatusBar style="light" />}
      {inView && camera.granted && <QrCamera torch={torch} onSee={see} onFail={camera.fail} />}
      <ScannerHeader
        hasCamera={!camera.problem}
        typing={entering}
        torch={torch}
        onTyping={setTyping}
        onTorch={setTorch}
      />
      {entering ? (
        <CodeEntry autoFocus={typing || !!last} onFound={open}>
          {lastHandOver}
          {camera.problem && <NoCamera problem={camera.problem} onRetry={camera.retry} />}
        </CodeEntry>
      ) : (
        <>
          <Viewfinder aiming={aiming} />
          <View style={[styles.notes, aiming && { marginBottom: bottomInset }]}>
            {!!nextToken && <NextCustomer token={nextToken} onOpen={open} />}
            {aiming && lastHandOver}
          </View>
        </>
      )}
      {card && (
        <ScanCard
          key={card.scan.id}
          {...card}
          handingOver={tapped === card.scan}
          onHandOver={handOver}
          onClose={close}
        />
      )}
    </Page>
  );
}

const useStyles = createStyles(({ colors, space, column }) => ({
  page: { backgroundColor: colors.scanner },
  notes: { ...column, gap: space.sm, paddingHorizontal: space.edge, paddingBottom: space.md },
}));
