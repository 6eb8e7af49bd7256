import { screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { pass, press, relaunchApp, renderApp } from '@/dev/testing/renderApp';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

jest.mock('@/components/settings/HowReadsWork', () => ({
  HowReadsWork() {
    throw new Error('A broken screen');
  },
}));

const heading = (name) => screen.queryByRole('heading', { name });
const hapticsSwitch = () => screen.getByRole('switch', { name: 'Haptics' });

describe('while storage is slow to answer', () => {
  function answerAfterASecond({ storage }) {
    const keys = [...storage.values.keys()];
    storage.getAllKeys = () => new Promise((resolve) => setTimeout(resolve, 1000, keys));
  }

  test('the splash screen stays up', async () => {
    SplashScreen.hide.mockClear();
    await renderApp({ prepare: answerAfterASecond });
    expect(SplashScreen.hide).not.toHaveBeenCalled();
    await pass(1);
    expect(SplashScreen.hide).toHaveBeenCalled();
  });

  test('a link waits, and then opens', async () => {
    await renderApp({ url: '/settings', prepare: answerAfterASecond });
    expect(heading('Settings')).toBeNull();
    await pass(1);
    expect(heading('Settings')).toBeOnTheScreen();
  });
});

test('a failed load offers to try again', async () => {
  const { standIns } = await renderApp({ prepare: ({ storage }) => (storage.fails = () => true) });
  standIns.storage.fails = () => false;
  await press('Try again');
  expect(heading('Borrowline')).toBeOnTheScreen();
});

test('data from a newer version asks for an update', async () => {
  await renderApp({ prepare: ({ storage }) => storage.values.set('formatVersion', '2') });
  expect(heading('Update Borrowline')).toBeOnTheScreen();
});

describe('when the disk is full', () => {
  let standIns;
  beforeEach(async () => {
    ({ standIns } = await renderApp({ url: '/settings' }));
    standIns.storage.isFull = true;
    await press('Haptics', 'switch');
  });

  test('the golfer is told for as long as it lasts', async () => {
    await pass(60);
    expect(screen.getByText('Not saved yet')).toBeOnTheScreen();
  });

  test('the change is saved by itself once there is room', async () => {
    standIns.storage.isFull = false;
    await pass(5);
    await relaunchApp(standIns, '/settings');
    expect(hapticsSwitch()).not.toBeChecked();
  });

  test('the warning goes once a save works', async () => {
    standIns.storage.isFull = false;
    await press('Try saving again');
    expect(screen.queryByText('Not saved yet')).toBeNull();
  });
});

describe('a render error', () => {
  // React logs each error that a boundary catches.
  beforeEach(() => void jest.spyOn(console, 'error').mockImplementation());
  afterEach(() => console.error.mockRestore());

  test('leads back to Home', async () => {
    await renderApp({ url: '/settings' });
    await press(/How reads work/);
    await press('Back to Home');
    expect(heading('Borrowline')).toBeOnTheScreen();
  });

  test('in the screen that a link opened leads back to Home too', async () => {
    await renderApp({ url: '/how-reads-work' });
    await press('Back to Home');
    expect(heading('Borrowline')).toBeOnTheScreen();
  });

  test('also leads to Settings, where the putts can be exported', async () => {
    await renderApp({ url: '/how-reads-work' });
    await press('Open Settings');
    expect(heading('Settings')).toBeOnTheScreen();
  });

  test('doesn’t lose a change that is still unsaved', async () => {
    await renderApp({ url: '/settings', prepare: ({ storage }) => (storage.isFull = true) });
    await press('Haptics', 'switch');
    await press(/How reads work/);
    await press('Back to Home');
    await press('Settings', 'tab');
    expect(hapticsSwitch()).not.toBeChecked();
  });

  test('isn’t reported by default', async () => {
    const { standIns } = await renderApp({ url: '/how-reads-work' });
    expect(heading('Something went wrong')).toBeOnTheScreen();
    expect(standIns.crashReporter.reports).toEqual([]);
  });

  test('is reported once the golfer allows it', async () => {
    const { standIns } = await renderApp({ url: '/settings' });
    await press('Crash reports', 'switch');
    await press(/How reads work/);
    expect(standIns.crashReporter.reports).toEqual([new Error('A broken screen')]);
  });
});
