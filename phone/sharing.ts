import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';
import type { Sharing } from '@/types/sharing';

/** The files are left for the system to clear: the receiving app may read one after the sheet closes. */
export const sharing: Sharing = {
  async shareView(view) {
    const uri = await captureRef(view, { format: 'png', result: 'tmpfile' });
    await shareAsync(uri, { mimeType: 'image/png' });
  },

  async shareText({ name, mimeType, text }) {
    const file = new File(Paths.cache, name);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
