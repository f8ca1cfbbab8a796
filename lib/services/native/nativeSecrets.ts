import { AFTER_FIRST_UNLOCK, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { SecretStore } from '@/lib/services/services';

/** An automatic backup reads the recovery code just after the user locks the phone. */
const STORE_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const nativeSecrets: SecretStore = {
  readSecret: (name) => getItemAsync(name, STORE_OPTIONS),
  writeSecret: (name, value) => setItemAsync(name, value, STORE_OPTIONS),
};
