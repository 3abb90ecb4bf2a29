import { type Href, router } from 'expo-router';

/** A screen that a link opened on a cold start has no history, so it goes to `fallbackHref`. */
export function useGoBack(fallbackHref: Href = '/'): () => void {
  return () => (router.canGoBack() ? router.back() : router.replace(fallbackHref));
}
