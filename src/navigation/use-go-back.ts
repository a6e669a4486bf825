import { useRouter, type Href } from 'expo-router';

/** Goes back, or to `fallback` if the screen was opened by a link and has no history. */
export function useGoBack(fallback: Href = '/'): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace(fallback));
}
