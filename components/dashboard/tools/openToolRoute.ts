import { router } from 'expo-router';

/** Opens `route` from any tab. The first screen of the route's own tab is put under it, for Back. */
export function openToolRoute(route: string): void {
  router.push(route, { withAnchor: true });
}
