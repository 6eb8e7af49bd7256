import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface TextFile {
  /** With its extension, from which iOS takes the file's type. */
  name: string;
  mimeType: string;
  text: string;
}

/**
 * The system's share sheet. A call resolves when the sheet closes, even if nothing was sent, and
 * rejects if it can't open. Android refuses a second call while a sheet is open.
 */
export interface Sharing {
  /** Shares a PNG of a mounted view, which needs `collapsable={false}`. */
  shareView(view: RefObject<View | null>): Promise<void>;
  /** Shares text as a UTF-8 file. */
  shareText(file: TextFile): Promise<void>;
  /** Removes the app's own copies of what it has shared. */
  removeCopies(): Promise<void>;
}
