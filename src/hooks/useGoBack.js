import { useRouter } from 'expo-router';

/** Goes back, or to `parent` when a link opened this screen and there is nothing behind it. */
export function useGoBack(parent = '/') {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace(parent));
}
