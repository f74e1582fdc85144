import { fireEvent, screen } from '@testing-library/react-native';

import { toPosition } from '../../src/domain/geo';
import { ApiError } from '../../src/services/apiError';
import { recentPlacesRecord } from '../../src/services/storage/recentPlacesRecord';
import { buildGeocodedPlace, buildPoint } from '../support/builders';
import {
  createPlanningServices,
  openComparison,
  pressButton,
  SETTLE_MS,
} from '../support/planningSteps';
import { advanceTime, renderApp } from '../support/renderApp';
import { readRecord } from '../support/storedRecords';

const STATION = buildGeocodedPlace({
  id: 'station',
  label: 'Stazione',
  kind: 'station',
  ...toPosition(buildPoint(0, -2000)),
});

async function openSearch(services = createPlanningServices()) {
  await renderApp(services);
  await pressButton('Where to?');
  return services;
}

async function typeQuery(query: string, waitMs = SETTLE_MS) {
  fireEvent.changeText(screen.getByRole('searchbox'), query);
  await advanceTime(waitMs);
}

it('lists each match with its kind, town and distance', async () => {
  await openSearch();

  await typeQuery('roma');

  expect(screen.getByLabelText('Search results')).toHaveTextContent(
    'Via RomaStreet · Mazzarino1.0 km'
  );
});

it('sends one trimmed query for a burst of typing', async () => {
  const { geocoder } = await openSearch();

  await typeQuery('r', 100);
  await typeQuery('ro', 100);
  await typeQuery(' roma ');

  expect(geocoder.searchPlaces.mock.calls).toEqual([
    ['roma', toPosition(buildPoint())],
  ]);
});

it('ignores a slow reply to an earlier query', async () => {
  const { geocoder } = await openSearch();
  geocoder.searchPlaces.mockReturnValueOnce(
    new Promise(resolve => setTimeout(() => resolve([STATION]), 900))
  );

  await typeQuery('stazione');
  await typeQuery('roma', 900);

  expect(screen.getByLabelText('Search results')).toHaveTextContent(
    /^Via Roma/
  );
});

it('shows "No matches" for an empty reply', async () => {
  const { geocoder } = await openSearch();
  geocoder.searchPlaces.mockResolvedValue([]);

  await typeQuery('xyzzy');

  expect(screen.getByText('No matches')).toBeOnTheScreen();
});

it('shows "No matches" with a retry when the geocoder fails', async () => {
  const { geocoder } = await openSearch();
  geocoder.searchPlaces.mockRejectedValueOnce(new ApiError('timeout'));
  await typeQuery('roma');
  expect(screen.getByText('No matches')).toBeOnTheScreen();

  await pressButton('Try again');

  expect(screen.getByLabelText('Search results')).toBeOnTheScreen();
});

it('offers only recent destinations offline', async () => {
  const { geocoder } = await openSearch(
    createPlanningServices({ isOnline: false })
  );

  await typeQuery('roma');

  expect(geocoder.searchPlaces).not.toHaveBeenCalled();
  expect(screen.getByText(/Only your recent destinations/)).toBeOnTheScreen();
});

it('saves a chosen place as the most recent', async () => {
  const services = await openSearch();
  await typeQuery('roma');

  await pressButton(/Via Roma/);

  expect(readRecord(services, recentPlacesRecord)).toMatchObject([
    { label: 'Via Roma' },
    { label: 'Teatro Antico' },
  ]);
});

it("chooses the first match with the keyboard's search key", async () => {
  await openSearch();
  await typeQuery('roma');

  fireEvent(screen.getByRole('searchbox'), 'submitEditing');
  await advanceTime(SETTLE_MS);

  expect(
    screen.getByRole('button', { name: 'To: Via Roma' })
  ).toBeOnTheScreen();
});

it('removes a recent destination', async () => {
  const services = await openSearch();

  await pressButton('Remove Teatro Antico from recents');

  expect(readRecord(services, recentPlacesRecord)).toEqual([]);
});

it('asks for a typed start when location is denied', async () => {
  const { services } = await renderApp(
    createPlanningServices({ location: 'denied' })
  );
  services.geocoder.searchPlaces.mockResolvedValue([STATION]);

  await pressButton(/Teatro Antico/);
  await typeQuery('stazione');
  await pressButton(/Stazione/);

  expect(services.routeSource.planRoutes.mock.calls).toMatchObject([
    [{ origin: { lat: STATION.lat, lng: STATION.lng } }],
  ]);
});

it('changes the start of an open comparison and keeps its destination', async () => {
  const { geocoder } = await openComparison();
  geocoder.searchPlaces.mockResolvedValue([STATION]);

  await pressButton('From: My location');
  await typeQuery('stazione');
  await pressButton(/Stazione/);

  expect(
    screen.getByRole('button', { name: 'From: Stazione' })
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'To: Teatro Antico' })
  ).toBeOnTheScreen();
});
