import type { SlopeSample } from '@/types/read';
import type { KeyValueStorage } from '@/types/services';
import type { SamplesByRead } from '../samples';
import type { StoredData } from '../storedData';
import { changedCollections, changedValues, deletedReadIds, type Change } from './change';
import { applyChange, dataOf, emptyContents, valueWrite } from './contents';
import { decodeWhole } from './decode';
import {
  ERASING,
  FORMAT_VERSION,
  JOURNAL_KEY,
  samplesKey,
  VERSION_KEY,
  type Write,
} from './format';
import { readStorage } from './readStorage';
import { fromRows, sampleRowsSchema, toRows } from './sampleRows';

/** A longer journal might not be readable on Android. No tap comes near this. */
const LONGEST_JOURNAL_CHARACTERS = 1_000_000;

const CLOSE_JOURNAL: Write = { key: JOURNAL_KEY, text: null };

type Saveable = StoredData & { samples: SamplesByRead };

/** Notes a change down before it touches several keys, so that the next launch can finish it. */
function journalled(change: Change, writes: Write[]): Write[] {
  if (writes.length <= 1) return writes;
  const text = JSON.stringify(change);
  if (text.length > LONGEST_JOURNAL_CHARACTERS) return writes;
  return [{ key: JOURNAL_KEY, text }, ...writes, CLOSE_JOURNAL];
}

/** Keeps the phone's storage in step with the app's state, one write at a time and in order. */
export class Archive {
  /** Writes still to be made. One that fails stays at the front, and holds back the rest. */
  private queue: Write[] = [];

  // What storage holds once the queue is empty.
  private contents = emptyContents(null);
  private data = dataOf(this.contents);
  private readonly samples = new Map<string, SlopeSample[]>();
  private hasVersion = false;

  private keyCountAtLaunch = 0;
  private mustErase = false;
  private lastSave: Promise<unknown> = Promise.resolve();

  constructor(private readonly storage: KeyValueStorage) {}

  /** Must succeed before anything is saved. */
  async load(now: Date): Promise<StoredData | 'newerFormat'> {
    // iOS hides a key that it has failed to read, until the app is next launched. A second try
    // would load that key as empty, and the next save would write over it.
    const keys = await this.storage.getAllKeys();
    if (keys.length < this.keyCountAtLaunch) throw new Error('Storage has lost sight of a key.');
    this.keyCountAtLaunch = keys.length;

    const found = await readStorage(this.storage, keys, now);
    if (found === 'newerFormat') return found;
    this.contents = found.contents;
    this.hasVersion = found.hasVersion;
    this.queue = found.repairs;
    if (found.interrupted === 'erasing') {
      this.mustErase = true;
    } else if (found.interrupted) {
      const { contents, writes } = applyChange(this.contents, found.interrupted);
      this.contents = contents;
      this.queue.push(...writes, CLOSE_JOURNAL);
    }
    this.data = dataOf(this.contents);
    return this.data;
  }

  /** Null where they are missing or damaged. */
  async loadSamples(readId: string): Promise<SlopeSample[] | null> {
    const text = await this.storage.getItem(samplesKey(readId));
    const rows = text === null ? null : decodeWhole(text, sampleRowsSchema).value;
    if (!rows) return null;
    const samples = fromRows(rows);
    this.samples.set(readId, samples);
    return samples;
  }

  /**
   * Resolves to whether everything is now stored. The state is taken after the present tick and any
   * earlier save, so all the actions of one tap are saved as one change.
   */
  save(getState: () => Saveable): Promise<boolean> {
    const save = this.lastSave
      .then(async () => {
        if (this.mustErase) await this.erase();
        await this.writeQueue();
        this.enqueue(getState());
        await this.writeQueue();
        return true;
      })
      .catch(() => false);
    this.lastSave = save;
    return save;
  }

  /** Has the next save begin by removing every key but the entitlement's. */
  eraseAtNextSave(): void {
    this.mustErase = true;
  }

  private enqueue(state: Saveable): void {
    const collections = changedCollections(this.data, state);
    const change: Change = { collections, values: changedValues(this.data, state), samples: {} };
    for (const readId of deletedReadIds(collections)) {
      change.samples[readId] = null;
      this.samples.delete(readId);
    }
    for (const [readId, samples] of Object.entries(state.samples)) {
      if (!samples || samples === this.samples.get(readId)) continue;
      change.samples[readId] = toRows(samples);
      this.samples.set(readId, samples);
    }

    const { contents, writes } = applyChange(this.contents, change);
    this.contents = contents;
    this.data = state;
    this.queue = journalled(change, writes);
    if (writes.length > 0 && !this.hasVersion) {
      this.queue.unshift(valueWrite(VERSION_KEY, FORMAT_VERSION));
      this.hasVersion = true;
    }
  }

  private async writeQueue(): Promise<void> {
    while (this.queue.length > 0) {
      const { key, text } = this.queue[0];
      await (text === null ? this.storage.removeItem(key) : this.storage.setItem(key, text));
      this.queue.shift();
    }
  }

  private async erase(): Promise<void> {
    const { storage } = this;
    // A full disk has no room for the journal's note, and must not stop the golfer from erasing.
    await storage.setItem(JOURNAL_KEY, ERASING).catch(() => storage.removeItem(JOURNAL_KEY));
    const keys = await storage.getAllKeys();
    await storage.multiRemove(keys.filter((key) => key !== 'entitlement' && key !== JOURNAL_KEY));

    this.queue = [CLOSE_JOURNAL, ...this.queue.filter(({ key }) => key === 'entitlement')];
    this.contents = emptyContents(this.contents.values.entitlement);
    this.data = dataOf(this.contents);
    this.samples.clear();
    this.hasVersion = false;
    this.mustErase = false;
  }
}
