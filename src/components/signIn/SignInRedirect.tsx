import { Redirect, useGlobalSearchParams, usePathname } from 'expo-router';
import { useState } from 'react';

/** Leads to Sign-in. With `resume`, signing in then leads back to the link that was open. */
export function SignInRedirect({ resume }: { resume: boolean }) {
  const pathname = usePathname();
  const query = new URLSearchParams(useGlobalSearchParams<Record<string, string>>());
  // A record's id is already in the path.
  query.delete('id');
  // The address changes while this leaves, and only the first one is the seller's.
  const [next] = useState([pathname, query.toString()].filter(Boolean).join('?'));
  return <Redirect href={{ pathname: '/sign-in', params: resume && next !== '/' ? { next } : {} }} />;
}
