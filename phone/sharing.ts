import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';
import type { Sharing } from '@/types/sharing';

/** A shared file stays here, because the receiving app may read it after the sheet has closed. */
const folder = new Directory(Paths.cache, 'shared');

function fileToShare(name: string): File {
  folder.create({ idempotent: true });
  return new File(folder, name);
}

export const sharing: Sharing = {
  async shareView(view) {
    const png = await captureRef(view, { format: 'png', result: 'base64' });
    const file = fileToShare('borrowline.png');
    file.write(png, { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType: 'image/png' });
  },

  async shareText({ name, mimeType, text }) {
    const file = fileToShare(name);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  async removeCopies() {
    if (folder.exists) folder.delete();
  },
};
