import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Shelf } from './shelf';

/** Among the documents, because the system may clear the cache before the day on the green is over. */
function folder(...names: string[]): Directory {
  const directory = new Directory(Paths.document, 'recordings', ...names);
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

export const phoneShelf: Shelf = {
  append: (name, file, content) => new File(folder(name), file).write(content, { append: true }),

  list: () =>
    folder()
      .list()
      .map(({ name }) => ({
        name,
        files: folder(name)
          .list()
          .map((file) => ({ name: file.name, sizeBytes: file.size ?? 0 })),
      })),

  remove: (name) => folder(name).delete(),
  share: (name, file) => shareAsync(new File(folder(name), file).uri),
};
