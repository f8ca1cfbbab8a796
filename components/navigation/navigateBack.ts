import { router } from 'expo-router';

/** Goes back, or to Home when a deep link opened the screen with no history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
