import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '@/hooks/useTheme';

import type { PageProps } from './Page';

export function Page({ title, style, children }: PageProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const focused = useIsFocused();

  useEffect(() => {
    if (focused) document.title = t('common.pageTitle', { title });
  }, [focused, title, t]);

  return (
    <View role="main" style={[styles.page, !focused && styles.away, style]}>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.background },
  // A tab that was left stays mounted behind the open one, where the Tab key would still reach it.
  away: { contentVisibility: 'hidden' },
}));
