import { act, screen } from '@testing-library/react-native';

import {
  buildActiveTrip,
  buildRoute,
  driveAlong,
  emitTraces,
  RIGHT_TURN,
} from '../support/drives';
import { renderGuidance } from '../support/guidanceSteps';
import { mockPlatform } from '../support/nativePlatform';

const route = buildRoute('0,0 0,150 500,150', { turns: { 1: RIGHT_TURN } });

async function driveInBackground() {
  const { setAppState } = mockPlatform('ios');
  const { services } = await renderGuidance(buildActiveTrip(route));
  const initialCamera = services.getMapProps().camera;
  await act(() => setAppState('background'));
  await emitTraces(services, driveAlong('0,10 0,120'));
  return { services, initialCamera, setAppState };
}

it('speaks without moving the map', async () => {
  const { services, initialCamera } = await driveInBackground();

  expect(services.speaker.getSpokenTexts()).toContain(RIGHT_TURN.instruction);
  expect(services.getMapProps().camera).toBe(initialCamera);
});

it('shows the current progress on returning to the foreground', async () => {
  const { setAppState } = await driveInBackground();

  await act(() => setAppState('active'));

  expect(screen.getByRole('summary')).toHaveTextContent(/^30 m/);
});
