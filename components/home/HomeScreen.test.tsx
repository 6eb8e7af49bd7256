import { screen } from '@testing-library/react-native';
import { renderApp } from '@/dev/testing/renderApp';

test('Home shows the current green speed', async () => {
  await renderApp({ stored: { settings: { currentStimpFt: 11.5 } } });
  expect(screen.getByLabelText(/Green speed, 11.5 feet/)).toBeOnTheScreen();
});
