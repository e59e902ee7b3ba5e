import { useRouter, type Href } from 'expo-router';

/** Goes back, or to `fallback` when the screen was opened by a link and has nothing behind it. */
export function useGoBack(fallback: Href) {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace(fallback));
}
