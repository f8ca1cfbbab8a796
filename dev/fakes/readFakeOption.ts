/**
 * Returns the behavior chosen for a fake in the browser preview, or null. Set one from the console:
 * `localStorage.setItem('fake.notificationPermission', 'denied')`.
 */
export function readFakeOption(name: string): string | null {
  return globalThis.localStorage?.getItem(`fake.${name}`) ?? null;
}
