type RecordingFile = 'recording.json' | 'frames.gray';

interface ShelvedRecording {
  name: string;
  files: { name: string; sizeBytes: number }[];
}

/** Where recordings are kept, each in a folder of its name. Any call may throw. */
export interface Shelf {
  /** Makes the folder and the file if need be. */
  append(name: string, file: RecordingFile, content: string | Uint8Array): void;
  list(): ShelvedRecording[];
  /** Does nothing if there is no such recording. */
  remove(name: string): void;
  share(name: string, file: string): Promise<void>;
}
