import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { Sharing, TextFile } from '@/types/sharing';

export type SharedItem = { view: View } | TextFile;

/** A share sheet that records what it is handed. */
export class FakeSharing implements Sharing {
  isFailing = false;
  readonly shared: SharedItem[] = [];

  private readonly listeners = new Set<() => void>();

  shareView = async ({ current: view }: RefObject<View | null>): Promise<void> => {
    if (!view) throw new Error('The view is not mounted.');
    this.record({ view });
  };

  shareText = async (file: TextFile): Promise<void> => this.record(file);

  removeCopies = async (): Promise<void> => {
    this.shared.length = 0;
    this.listeners.forEach((listener) => listener());
  };

  setFailing(isFailing: boolean): void {
    this.isFailing = isFailing;
  }

  onShare = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  private record(item: SharedItem): void {
    if (this.isFailing) throw new Error('The share sheet did not open.');
    this.shared.push(item);
    this.listeners.forEach((listener) => listener());
  }
}
