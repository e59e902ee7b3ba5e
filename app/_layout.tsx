import { Stack, type ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { AccountGate } from '@/components/frame/AccountGate';
import { CrashScreen } from '@/components/frame/CrashScreen';
import { Themed } from '@/components/frame/Themed';
import { ToastHost } from '@/components/frame/ToastHost';
import { TapShield } from '@/components/ui/TapShield';
import { useStartUp } from '@/hooks/useStartUp';

void SplashScreen.preventAutoHideAsync();

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return (
    <Themed>
      <CrashScreen retry={retry} />
    </Themed>
  );
}

export default function RootLayout() {
  const ready = useStartUp();

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;

  return (
    <Themed>
      <AccountGate>
        <Stack screenOptions={{ headerShown: false, animation: 'fade' }} />
      </AccountGate>
      <ToastHost />
      <TapShield />
    </Themed>
  );
}
