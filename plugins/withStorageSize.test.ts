import { expo } from '@/app.json';
import { CAPACITY_MB } from '@/dev/storage.fake';
import withStorageSize from './withStorageSize';

test('Android is asked for the room that the storage stand-in allows', async () => {
  const [, options] = expo.plugins.find(([name]) => name === './plugins/withStorageSize');
  const { mods } = withStorageSize({}, options);
  const { modResults } = await mods.android.gradleProperties({ modResults: [], modRequest: {} });
  expect(modResults).toEqual([
    { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: String(CAPACITY_MB) },
  ]);
});
