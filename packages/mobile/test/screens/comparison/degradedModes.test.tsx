import { screen } from '@testing-library/react-native';

import { ApiError } from '../../../src/services/apiError';
import type { FakeServices } from '../../support/fakeServices';
import {
  COMFORT_ROUTE,
  createPlanningServices,
  getCard,
  openComparison,
  openComparisonOf,
  pressButton,
  queryStartButtons,
  SETTLE_MS,
} from '../../support/planningSteps';
import { advanceTime } from '../../support/renderApp';
import { buildExcludedRoute } from '../../support/routeBuilders';

const UNKNOWN_SCORE_LABEL = 'Comfort score 35 out of 100, a guess';

async function setOnline({ connectivity }: FakeServices, isOnline: boolean) {
  await connectivity.setOnline(isOnline);
  await advanceTime(SETTLE_MS);
}

function openWithScorerFailure() {
  const services = createPlanningServices();
  services.routeScorer.scoreRoutes.mockRejectedValueOnce(
    new ApiError('timeout')
  );
  return openComparison(services);
}

describe('scorer unavailable', () => {
  it('scores every route 35 with low confidence', async () => {
    await openWithScorerFailure();

    expect(screen.getAllByLabelText(UNKNOWN_SCORE_LABEL)).toHaveLength(3);
    expect(screen.getAllByText('Low confidence')).toHaveLength(3);
  });

  it('scores again when the notice is pressed', async () => {
    await openWithScorerFailure();

    await pressButton(/Tap to try again/);

    expect(screen.getAllByText('High confidence')).toHaveLength(3);
  });
});

describe('offline', () => {
  it('needs a connection for a trip with no cached route', async () => {
    await openComparison(createPlanningServices({ isOnline: false }));

    expect(screen.getByText('Routing needs a connection')).toBeOnTheScreen();
  });

  it('serves the cached routes after a relaunch', async () => {
    const { keyValueStore } = await openComparison();
    screen.unmount();

    await openComparison(
      createPlanningServices({
        isOnline: false,
        storedItems: keyValueStore.items,
      })
    );

    expect(screen.getByText(/saved route/i)).toBeOnTheScreen();
    expect(screen.getAllByLabelText(UNKNOWN_SCORE_LABEL)).toHaveLength(3);
  });

  it('keeps an excluded route excluded', async () => {
    const services = await openComparisonOf([
      buildExcludedRoute(),
      COMFORT_ROUTE,
    ]);

    await setOnline(services, false);

    expect(getCard('Fastest').getByText('Excluded')).toBeOnTheScreen();
    expect(screen.getAllByLabelText(UNKNOWN_SCORE_LABEL)).toHaveLength(2);
  });

  it('rescores when the connection returns', async () => {
    const services = await openComparison();
    await setOnline(services, false);

    await setOnline(services, true);

    expect(screen.getAllByText('High confidence')).toHaveLength(3);
  });
});

it('plans on "Try again" after a server error', async () => {
  const services = createPlanningServices();
  services.routeSource.planRoutes.mockRejectedValueOnce(
    new ApiError('refused', 503)
  );
  await openComparison(services);

  await pressButton('Try again');

  expect(queryStartButtons()).toHaveLength(3);
});
