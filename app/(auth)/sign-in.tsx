import { Redirect, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { DepartureNote } from '@/components/signIn/DepartureNote';
import { LanguageChips } from '@/components/signIn/LanguageChips';
import { SignInForm } from '@/components/signIn/SignInForm';
import { Welcome } from '@/components/signIn/Welcome';
import { Page } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/hooks/useTheme';
import { useAccount } from '@/stores/account';

/** A link must not be able to send a seller to another site after signing in. */
const OWN_SCREEN = /^\/[a-z]/;

export default function SignInScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const state = useAccount();
  const next = String(useLocalSearchParams().next);

  if (state.phase === 'signed_in') return <Redirect href={OWN_SCREEN.test(next) ? next : '/'} />;
  const departure = state.phase === 'signed_out' ? state.departure : null;

  return (
    <Page title={t('signIn.title')}>
      <StatusBar style="light" />
      <ScrollView keyboardShouldPersistTaps="handled" bounces={false} contentContainerStyle={styles.page}>
        <Welcome />
        <SafeAreaView edges={['bottom']} style={styles.body}>
          <Text variant="heading" heading={2}>
            {t('signIn.title')}
          </Text>
          {departure && <DepartureNote departure={departure} />}
          <SignInForm email={departure?.expired ? departure.email : ''} />
          <Text variant="caption" tone="muted" align="center">
            {t('signIn.noSignUp')}
          </Text>
          <View style={styles.languages}>
            <LanguageChips />
          </View>
        </SafeAreaView>
      </ScrollView>
    </Page>
  );
}

const useStyles = createStyles(({ space, column }) => ({
  page: { flexGrow: 1 },
  body: { ...column, flexGrow: 1, gap: space.lg, padding: space.edge },
  languages: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-end' },
}));
