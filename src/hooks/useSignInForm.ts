import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { failureOf } from '@/services/backend/failure';
import { haptics } from '@/services/haptics';
import { account } from '@/stores/account';
import { credentialsSchema } from '@domain/schemas/seller';

type Problem = 'wrongPassword' | 'locked' | 'noNetwork' | 'tooManyAttempts' | 'serverTrouble' | 'storage';

function problemIn(error: unknown): Problem {
  const failure = failureOf(error);
  if (!failure) return 'storage';
  if (failure.kind === 'refused') return failure.status === 423 ? 'locked' : 'wrongPassword';
  if (failure.kind === 'busy') return failure.status === 429 ? 'tooManyAttempts' : 'serverTrouble';
  return 'noNetwork';
}

export function useSignInForm(email: string) {
  const [problem, setProblem] = useState<Problem | null>(null);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email, password: '' },
  });
  const { isSubmitting } = useFormState({ control });

  const submit = handleSubmit(async (credentials) => {
    setProblem(null);
    await account.signIn(credentials).catch((error: unknown) => {
      haptics.error();
      setProblem(problemIn(error));
    });
  });

  return {
    control,
    problem,
    isSubmitting,
    submit: () => void submit(),
    focusPassword: () => setFocus('password'),
  };
}
