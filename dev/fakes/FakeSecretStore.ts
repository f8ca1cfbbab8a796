import type { SecretStore } from '@/lib/services/services';

/** Keeps secrets in memory. */
export class FakeSecretStore implements SecretStore {
  private readonly valueByName = new Map<string, string>();

  async readSecret(name: string): Promise<string | null> {
    return this.valueByName.get(name) ?? null;
  }

  async writeSecret(name: string, value: string): Promise<void> {
    this.valueByName.set(name, value);
  }
}
