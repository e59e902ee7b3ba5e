import { useState } from 'react';

import { OpenShop } from '@/components/frame/OpenShop';
import { ScreenStack } from '@/components/frame/ScreenStack';
import { SignInRedirect } from '@/components/signIn/SignInRedirect';
import { useAccount } from '@/stores/account';

export default function SellerLayout() {
  const state = useAccount();
  const [arrivedSignedOut] = useState(state.phase === 'signed_out');

  if (state.phase === 'signed_out') {
    return <SignInRedirect resume={arrivedSignedOut || state.departure?.expired === true} />;
  }
  if (state.phase !== 'signed_in') return null;

  return (
    <OpenShop shop={state.shop}>
      <ScreenStack />
    </OpenShop>
  );
}
