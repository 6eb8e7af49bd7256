import type { KeyValueStorage } from '@/types/services';

export class FakeStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();

  getItem = async (key: string): Promise<string | null> => this.values.get(key) ?? null;
  setItem = async (key: string, value: string): Promise<void> => void this.values.set(key, value);
  removeItem = async (key: string): Promise<void> => void this.values.delete(key);
  getAllKeys = async (): Promise<string[]> => [...this.values.keys()];
}
