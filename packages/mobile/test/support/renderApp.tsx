import { act, render, userEvent } from '@testing-library/react-native';

import { App } from '../../App';
import { createFakeServices } from './fakeServices';

/** Renders the whole app and waits until it has read its stored records. */
export async function renderApp(services = createFakeServices()) {
  render(<App services={services} />);
  await advanceTime(0);
  return { services, user: userEvent.setup() };
}

/** Runs the timers, promises and renders that are due within `durationMs`. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
