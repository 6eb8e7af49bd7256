import { appendFileSync, mkdirSync, mkdtempSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Shelf } from '../recorder/shelf';

/** A shelf in a temporary folder, which notes the paths that it is asked to share. */
export class TempShelf implements Shelf {
  readonly root = mkdtempSync(join(tmpdir(), 'recordings-'));
  readonly shared = [];

  append = (name, file, content) => {
    mkdirSync(join(this.root, name), { recursive: true });
    appendFileSync(join(this.root, name, file), content);
  };

  list = () =>
    readdirSync(this.root).map((name) => ({
      name,
      files: readdirSync(join(this.root, name)).map((file) => ({
        name: file,
        sizeBytes: statSync(join(this.root, name, file)).size,
      })),
    }));

  remove = (name) => rmSync(join(this.root, name), { recursive: true, force: true });

  share = async (name, file) => void this.shared.push(join(this.root, name, file));

  dispose = () => rmSync(this.root, { recursive: true });
}
