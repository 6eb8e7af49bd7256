import { act, fireEvent, screen } from '@testing-library/react-native';
import { press, relaunchApp, renderApp } from '@/dev/testing/renderApp';

const heading = (name) => screen.getByRole('heading', { name });

function install({ url = '/', prepare = (_standIns) => {} } = {}) {
  return renderApp({
    url,
    prepare(standIns) {
      standIns.storage.values.clear();
      prepare(standIns);
    },
  });
}

async function goToOffer() {
  await press('Skip');
  await press('Continue');
}

test('check 1: a fresh install continues to Home with 3 reads left and none yet', async () => {
  await install();
  for (const button of ['Next', 'Next', 'Next', 'Continue', 'Continue with 3 free reads']) {
    await press(button);
  }
  expect(screen.getByText('3 reads left')).toBeOnTheScreen();
  expect(screen.getByText('No reads yet')).toBeOnTheScreen();
});

test.each(['camera', 'motion'])('the %s prompt comes only after the explainer', async (service) => {
  const { standIns } = await install({
    prepare: (services) => jest.spyOn(services[service], 'requestAccess'),
  });
  await press('Skip');
  expect(standIns[service].requestAccess).not.toHaveBeenCalled();
  await press('Continue');
  expect(standIns[service].requestAccess).toHaveBeenCalledTimes(1);
});

test('a double tap on Continue doesn’t turn the trial down unseen', async () => {
  await install();
  await goToOffer();
  fireEvent.press(screen.getByRole('button', { name: 'Continue with 3 free reads' }));
  expect(heading('Your first week is free')).toBeOnTheScreen();
});

test('the trial leads to Home, even with both permissions refused', async () => {
  await install({
    prepare: ({ simulator }) => simulator.change({ camera: 'denied', motion: 'denied' }),
  });
  await goToOffer();
  await press('Start trial');
  expect(screen.getByText('No reads yet')).toBeOnTheScreen();
});

test('a trial that can’t start says why', async () => {
  await install({ prepare: ({ billing }) => billing.set({ isOffline: true }) });
  await goToOffer();
  await press('Start trial');
  expect(screen.getByText(/The store isn’t available/)).toBeOnTheScreen();
});

test('a subscriber who reinstalls is not offered the trial', async () => {
  await install({ prepare: ({ billing }) => billing.set({ account: 'active' }) });
  await goToOffer();
  expect(heading('Welcome back')).toBeOnTheScreen();
});

test('Android’s back button steps back a panel', async () => {
  const { standIns } = await install();
  await press('Next');
  act(standIns.device.pressBack);
  expect(heading('Begin at the ball')).toBeOnTheScreen();
});

test('the intro shows once', async () => {
  const { standIns } = await install();
  await goToOffer();
  await press('Continue with 3 free reads');
  await relaunchApp(standIns);
  expect(screen.getByText('No reads yet')).toBeOnTheScreen();
});

test('a link doesn’t get round the intro', async () => {
  await install({ url: '/read' });
  expect(heading('Begin at the ball')).toBeOnTheScreen();
});
