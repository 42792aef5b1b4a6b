import { router, useSegments } from 'expo-router';

/** From a screen above the tabs, `navigate` would push a second copy of them. */
export function useOpenTab(): (href: string) => void {
  return useSegments().includes('(tabs)') ? router.navigate : router.dismissTo;
}
