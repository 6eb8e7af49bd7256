import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { pass, press, renderApp } from '@/dev/testing/renderApp';
import { scriptRoll, slowingOn } from '@/dev/testing/scriptedRoll';

/** Opens the roll's camera. `roll` has that camera report a ball whose run is known exactly. */
async function openCamera(prepare = (_standIns) => {}) {
  const cameraView = jest.fn(() => null);
  const app = await renderApp({
    url: '/speed',
    stored: { settings: { units: 'ft' } },
    prepare: (standIns) => {
      standIns.camera.View = cameraView;
      standIns.simulator.follow('roll-out');
      prepare(standIns);
    },
  });
  await press('Roll a ball');

  async function roll(options) {
    await act(async () => {
      for (const { report } of scriptRoll(options)) {
        cameraView.mock.lastCall[0].onReport(report);
        jest.advanceTimersByTime(1000 / 30);
      }
    });
  }
  return { ...app, roll };
}

const atStimp = (stimpFt) => ({ slowingMps2: slowingOn(stimpFt) });

test('check 4: a roll of 3 m from 1.5 m/s is 4.47 m of Stimp, shown as 14.5 ft', async () => {
  const { roll, store } = await openCamera();
  await roll({ distanceM: 3, slowingMps2: 0.375 });
  expect(screen.getByLabelText('Out: Stimp 14.5, rolled 9.8 feet')).toBeOnTheScreen();
  await press('Save');
  expect(store.getState().speeds).toMatchObject([
    { method: 'roll', stimpFt: 14.5, rollDistM: expect.closeTo(3), v0Mps: expect.closeTo(1.5) },
  ]);
});

test('check 5: a roll of 5 ft gets "Roll 8–15 ft", and nothing is saved', async () => {
  const { roll, store } = await openCamera();
  await roll({ distanceM: 1.524 });
  expect(screen.getByText('Roll 8–15 ft')).toBeOnTheScreen();
  expect(screen.getByText(/That one went 5 ft/)).toBeOnTheScreen();
  expect(store.getState().speeds).toEqual([]);
});

test('check 6: 12 ft out and 10 ft back save as 11 ft', async () => {
  const { roll, store } = await openCamera();
  await roll(atStimp(12));
  await press('Roll back');
  await roll(atStimp(10));
  expect(screen.getByLabelText(/^Out: Stimp 12,/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Back: Stimp 10,/)).toBeOnTheScreen();
  await press('Save');
  expect(store.getState().speeds).toMatchObject([{ method: 'rollback', stimpFt: 11 }]);
  expect(screen.getByLabelText('Green speed, 11 feet')).toBeOnTheScreen();
});

test('a single roll says that slope isn’t cancelled', async () => {
  const { roll } = await openCamera();
  await roll(atStimp(12));
  expect(screen.getByText('Slope isn’t cancelled')).toBeOnTheScreen();
});

test('a single roll faster than any level green can’t be saved', async () => {
  const { roll } = await openCamera();
  await roll(atStimp(19));
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a failed roll back keeps the first roll', async () => {
  const { roll } = await openCamera();
  await roll(atStimp(12));
  await press('Roll back');
  await roll({ distanceM: 1.5 });
  await press('Try again');
  await roll(atStimp(10));
  expect(screen.getByLabelText('Mean Stimp, 11 feet')).toBeOnTheScreen();
});

test('going back during the roll back returns to the first roll', async () => {
  const { roll } = await openCamera();
  await roll(atStimp(12));
  await press('Roll back');
  act(() => router.back());
  expect(screen.getByLabelText('Stimp, 12 feet')).toBeOnTheScreen();
});

test('going back from an unsaved result asks first', async () => {
  const { roll } = await openCamera();
  await roll(atStimp(12));
  act(() => router.back());
  await press('Cancel');
  expect(screen.getByLabelText('Stimp, 12 feet')).toBeOnTheScreen();
});

test('a discarded result leaves the speed as it was', async () => {
  const { roll } = await openCamera();
  await roll(atStimp(12));
  await press('Close');
  await press('Discard measurement');
  expect(screen.getByLabelText('Green speed (Stimp), 10 feet')).toBeOnTheScreen();
});

test('closing every screen, as a link does, gets past the roll back', async () => {
  const { roll } = await openCamera();
  await roll(atStimp(12));
  await press('Roll back');
  act(() => router.dismissAll());
  expect(screen.getByLabelText('Green speed, 10 feet')).toBeOnTheScreen();
});

test('a call during the roll gives it up', async () => {
  const { roll, standIns } = await openCamera();
  await roll({ durationS: 1 });
  act(() => standIns.device.setForeground(false));
  expect(screen.getByText('Measuring was interrupted')).toBeOnTheScreen();
});

test('measuring never asks the store for an entitlement', async () => {
  const { roll, standIns } = await openCamera();
  const getEntitlement = jest.spyOn(standIns.billing, 'getEntitlement');
  await roll(atStimp(12));
  await press('Save');
  await pass(5);
  expect(getEntitlement).not.toHaveBeenCalled();
});

test('with the camera denied, presets are one tap away', async () => {
  await openCamera(({ simulator }) => simulator.change({ camera: 'denied' }));
  await press('Use a preset');
  expect(screen.getByRole('radio', { name: 'Fast, 12 ft' })).toBeOnTheScreen();
});
