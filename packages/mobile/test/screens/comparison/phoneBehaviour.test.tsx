import { act, screen } from '@testing-library/react-native';
import { BackHandler, Dimensions } from 'react-native';

import { mockPlatform } from '../../support/nativePlatform';
import {
  openComparison,
  pressButton,
  queryStartButtons,
} from '../../support/planningSteps';

it("closes the explanation, not the comparison, on Android's back button", async () => {
  mockPlatform('android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await openComparison();
  await pressButton('Why this route? Comfort');
  const [, onBackPress] = addEventListener.mock.lastCall!;

  act(() => void onBackPress({ type: 'hardwareBackPress', timeStamp: 0 }));

  expect(queryStartButtons()).toHaveLength(3);
});

it('stops watching the location in the background', async () => {
  const { setAppState } = mockPlatform('ios');
  const { locationSource } = await openComparison();
  expect(locationSource.getWatcherCount()).toBe(1);

  await act(() => setAppState('background'));

  expect(locationSource.getWatcherCount()).toBe(0);
});

it.each([
  [1.15, 'row'],
  [1.3, 'column'],
] as const)(
  'at font scale %d, lays the cards out in a %s',
  async (fontScale, flexDirection) => {
    mockPlatform('ios');
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });

    await openComparison();

    expect(screen.getByLabelText('Routes')).toHaveStyle({ flexDirection });
  }
);

it.each([
  [640, 'Here'],
  [844, 'My location'],
])(
  'in a window %d points high, labels the start %p',
  async (height, expected) => {
    mockPlatform('android');
    Dimensions.set({ window: { ...Dimensions.get('window'), height } });

    await openComparison();

    expect(screen.getByLabelText('From: My location')).toHaveTextContent(
      expected
    );
  }
);
