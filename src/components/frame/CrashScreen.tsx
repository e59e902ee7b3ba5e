import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ErrorState } from '@/components/ui/ErrorState';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { createStyles } from '@/hooks/useTheme';
import { recover } from '@/services/recover';

export function CrashScreen({ retry }: Pick<ErrorBoundaryProps, 'retry'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <SafeAreaView role="main" style={styles.screen}>
      <ScrollBody>
        <ErrorState
          title={t('common.crash.title')}
          heading={1}
          message={t('common.crash.message')}
          onRetry={() => recover(retry)}
        />
      </ScrollBody>
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors }) => ({ screen: { flex: 1, backgroundColor: colors.background } }));
