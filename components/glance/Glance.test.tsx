import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { redirectSystemPath } from '@/app/+native-intent';
import { pass, press, relaunchApp, renderApp } from '@/dev/testing/renderApp';
import { asStored, newCard, playedCard } from '@/dev/testing/scorecards';

let mockLaunchLink = null;
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: () => mockLaunchLink,
}));

const home = () => screen.queryByRole('heading', { name: 'Borrowline' });

async function finishIntro() {
  for (const button of ['Skip', 'Continue', 'Continue with 3 free reads']) await press(button);
}

async function follow({ standIns }, url) {
  act(() => standIns.glance.openLink(url));
  await pass(0);
}

const LINKS = [
  ['borrowline://read', 'Mark the ball'],
  ['borrowline://speed', 'Green speed (Stimp)'],
  ['borrowline://round', /Log only/],
];

describe('the Live Activity', () => {
  let standIns;
  const activities = () => standIns.glance.surfaces.activities;

  async function open(url, cards, prepare = undefined) {
    ({ standIns } = await renderApp({ url, isPaid: true, stored: asStored(...cards), prepare }));
  }

  async function holeFromThreeMetres() {
    await pass(0.5);
    await press('3 metres');
    await pass(0.5);
    await press('Made');
  }

  test('starts with the round', async () => {
    await open('/round', []);
    await press('Start round');
    expect(activities()).toMatchObject([{ hole: '1', puttCount: '0' }]);
  });

  test('follows a putt', async () => {
    await open('/round', [newCard()]);
    await holeFromThreeMetres();
    expect(activities()).toMatchObject([{ hole: '2', puttCount: '1', strokesGained: '+0.60' }]);
  });

  test('follows an undo', async () => {
    await open('/round', [playedCard([[3, 0]])]);
    await press(/Undo/);
    expect(activities()).toMatchObject([{ hole: '1', puttCount: '0' }]);
  });

  test('is neither ended nor doubled by a relaunch', async () => {
    await open('/', [newCard()]);
    jest.spyOn(standIns.glance, 'startActivity');
    await relaunchApp(standIns);
    expect(standIns.glance.startActivity).not.toHaveBeenCalled();
    expect(activities()).toHaveLength(1);
  });

  test.each([
    ['Finish', '/round', [[3, 0]], [/^Finish/, 'Finish round']],
    ['deleting the round', '/round', [], [/^Finish/, 'Discard round']],
    ['Delete all data', '/settings', [], ['Delete all data', 'Delete everything']],
  ])('ends on %s', async (_, url, holes, buttons) => {
    await open(url, [playedCard(holes)]);
    expect(activities()).toHaveLength(1);
    for (const button of buttons) await press(button);
    expect(activities()).toEqual([]);
  });

  test('can be turned off without troubling the round', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    await open('/round', [newCard()], ({ glance }) => glance.setActivitiesOn(false));
    await holeFromThreeMetres();
    expect(screen.getByText('1 hole, 1 putt · +0.60 vs tour')).toBeOnTheScreen();
    warn.mockRestore();
  });
});

test('the widget shows the stored speed and the last round', async () => {
  const rounds = ['Old', 'New'].map((id) => newCard({ id, courseName: id, status: 'finished' }));
  const stored = { ...asStored(...rounds), settings: { currentStimpFt: 12 } };
  const { standIns } = await renderApp({ stored });
  expect(standIns.glance.surfaces.widget).toMatchObject({
    speed: '12 ft',
    round: { title: 'New' },
  });
});

describe('from a cold start', () => {
  /** With no starting location, the router asks the system what launched the app. */
  function launchBy(link, options = {}) {
    mockLaunchLink = link;
    return renderApp({ ...options, url: null });
  }

  test.each(LINKS)('%s opens its screen, with a way back to Home', async (url, words) => {
    await launchBy(url, { isPaid: true });
    expect(screen.getAllByText(words)[0]).toBeOnTheScreen();
    act(() => router.back());
    expect(home()).toBeOnTheScreen();
  });

  test('a link opens its screen on Android, where the router is promised it', async () => {
    await launchBy(Promise.resolve('borrowline://speed'));
    expect(screen.getByText('Green speed (Stimp)')).toBeOnTheScreen();
  });

  test('an unknown link lands on Home', async () => {
    await launchBy('borrowline://_sitemap');
    expect(home()).toBeOnTheScreen();
  });

  test('a link waits for the intro', async () => {
    await launchBy('borrowline://speed', { stored: { settings: { hasSeenIntro: false } } });
    await finishIntro();
    expect(screen.getByText('Green speed (Stimp)')).toBeOnTheScreen();
  });

  test('a second link during the intro takes the first one’s place', async () => {
    const stored = { settings: { hasSeenIntro: false } };
    await follow(await launchBy('borrowline://read', { stored }), 'borrowline://speed');
    await finishIntro();
    expect(screen.getByText('Green speed (Stimp)')).toBeOnTheScreen();
    act(() => router.back());
    expect(home()).toBeOnTheScreen();
  });

  test('the read link obeys the paywall', async () => {
    await launchBy('borrowline://read', { stored: { settings: { freeReadsUsed: 3 } } });
    expect(screen.getByText('You’ve used your 3 free reads.')).toBeOnTheScreen();
  });

  test('the read link obeys Log only', async () => {
    await launchBy('borrowline://read', { stored: asStored(newCard({ mode: 'logOnly' })) });
    expect(screen.getByText('This round is Log only')).toBeOnTheScreen();
  });

  test('a quick action on Android opens its screen, with a way back to Home', async () => {
    await launchBy(Promise.resolve('borrowline:///'), {
      prepare: ({ glance }) => (glance.launchAction = 'borrowline://speed'),
    });
    expect(screen.getByText('Green speed (Stimp)')).toBeOnTheScreen();
    act(() => router.back());
    expect(home()).toBeOnTheScreen();
  });

  test('the quick actions are offered', async () => {
    const { standIns } = await renderApp();
    expect(standIns.glance.hasQuickActions).toBe(true);
  });
});

describe('in the running app', () => {
  test.each(LINKS)('%s replaces what was open, leaving only Home beneath', async (url, words) => {
    await follow(await renderApp({ url: '/history', isPaid: true }), url);
    expect(screen.getAllByText(words)[0]).toBeOnTheScreen();
    act(() => router.back());
    expect(home()).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
  });

  test('an unknown link lands on Home', async () => {
    await follow(await renderApp({ url: '/settings' }), 'borrowline://nowhere');
    expect(home()).toBeOnTheScreen();
  });

  test('the router doesn’t open a link a second time', () => {
    expect(redirectSystemPath({ path: 'borrowline://read', initial: false })).toBeNull();
  });

  test('a link to the open screen leaves it as it is', async () => {
    const app = await renderApp({ url: '/speed' });
    const label = screen.getByText('Green speed (Stimp)');
    await follow(app, 'borrowline://speed');
    expect(label).toBeOnTheScreen();
  });

  test('a link waits for the intro', async () => {
    const app = await renderApp({ stored: { settings: { hasSeenIntro: false } } });
    await follow(app, 'borrowline://speed');
    await finishIntro();
    expect(screen.getByText('Green speed (Stimp)')).toBeOnTheScreen();
  });

  test('a link closes a sheet that would cover it', async () => {
    const app = await renderApp({ url: '/settings' });
    await press('Delete all data');
    await follow(app, 'borrowline://speed');
    expect(screen.queryByText('Delete all data?', { includeHiddenElements: true })).toBeNull();
  });
});

describe('the shortcut guide', () => {
  test('leads from Settings to the Shortcuts app', async () => {
    const { standIns } = await renderApp({ url: '/settings' });
    await press(/One press to a read/);
    await press('Open Shortcuts');
    expect(standIns.glance.shortcutsOpenedCount).toBe(1);
  });

  test('says what to do if Shortcuts has been deleted', async () => {
    await renderApp({
      url: '/shortcuts',
      prepare: ({ glance }) => (glance.hasShortcutsApp = false),
    });
    await press('Open Shortcuts');
    expect(screen.getByText(/Shortcuts from the App Store/)).toBeOnTheScreen();
  });

  test('isn’t offered on Android', async () => {
    await renderApp({ url: '/settings', prepare: ({ device }) => (device.platform = 'android') });
    expect(screen.queryByText('One press to a read')).toBeNull();
  });
});
