import type { KeyValueStorage } from '@/types/services';

const BYTES_PER_MB = 1024 * 1024;

/** The total that `app.json` asks Android for. */
export const CAPACITY_MB = 512;

/** Android saves a larger value, and then can't read it. */
const LARGEST_READABLE_BYTES = 2 * BYTES_PER_MB;

function bytesIn(text = ''): number {
  return new TextEncoder().encode(text).length;
}

/** AsyncStorage with Android's limits, in which any call can be made to fail. */
export class FakeStorage implements KeyValueStorage {
  isFull = false;
  /** Decides which calls reject. `multiRemove` counts as one `removeItem` for each key. */
  fails: (call: keyof KeyValueStorage, key?: string) => boolean = () => false;
  /** Counts down with each write. At zero the power is off, and nothing more is stored. */
  writesUntilPowerCut = Infinity;
  /** The keys that have been set or removed, in order. */
  readonly writtenKeys: string[] = [];

  private usedBytes = 0;

  constructor(readonly values = new Map<string, string>()) {
    values.forEach((value) => (this.usedBytes += bytesIn(value)));
  }

  async getItem(key: string): Promise<string | null> {
    this.attempt('getItem', key);
    const value = this.values.get(key);
    if (bytesIn(value) > LARGEST_READABLE_BYTES) throw new Error(`${key} is too big to read.`);
    return value ?? null;
  }

  async getAllKeys(): Promise<string[]> {
    this.attempt('getAllKeys');
    return [...this.values.keys()];
  }

  async setItem(key: string, value: string): Promise<void> {
    this.attempt('setItem', key);
    const usedBytes = this.usedBytes + bytesIn(value) - bytesIn(this.values.get(key));
    if (this.isFull || usedBytes > CAPACITY_MB * BYTES_PER_MB) {
      throw new Error('The disk is full.');
    }
    this.countWrite(key);
    this.values.set(key, value);
    this.usedBytes = usedBytes;
  }

  async removeItem(key: string): Promise<void> {
    this.attempt('removeItem', key);
    this.countWrite(key);
    this.usedBytes -= bytesIn(this.values.get(key));
    this.values.delete(key);
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    for (const key of keys) await this.removeItem(key);
  }

  private attempt(call: keyof KeyValueStorage, key?: string): void {
    if (this.fails(call, key)) throw new Error(`${call} failed.`);
  }

  private countWrite(key: string): void {
    if (this.writesUntilPowerCut === 0) throw new Error('The power is off.');
    this.writesUntilPowerCut--;
    this.writtenKeys.push(key);
  }
}
