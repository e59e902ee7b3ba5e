import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { FormField } from '@/components/ui/FormField';
import { IconButton } from '@/components/ui/IconButton';
import { useSignInForm } from '@/hooks/useSignInForm';

export function SignInForm({ email }: { email: string }) {
  const { t } = useTranslation();
  const { control, problem, isSubmitting, submit, focusPassword } = useSignInForm(email);
  const [passwordShown, setPasswordShown] = useState(false);

  return (
    <>
      <FormField
        control={control}
        name="email"
        label={t('signIn.email')}
        placeholder={t('signIn.emailExample')}
        describeError={() => t('signIn.emailMissing')}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={focusPassword}
      />
      <FormField
        control={control}
        name="password"
        label={t('signIn.password')}
        describeError={() => t('signIn.passwordMissing')}
        secureTextEntry={!passwordShown}
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submit}
        right={
          <IconButton
            variant="plain"
            icon={passwordShown ? EyeOff : Eye}
            label={t(passwordShown ? 'signIn.hidePassword' : 'signIn.showPassword')}
            onPress={() => setPasswordShown(!passwordShown)}
          />
        }
      />
      {problem && <Callout tone="error" message={t(`signIn.problem.${problem}`)} />}
      <Button label={t('signIn.submit')} busy={isSubmitting} onPress={submit} />
    </>
  );
}
