import { act, screen } from '@testing-library/react-native';

import { toPosition } from '../../src/domain/geo';
import { ApiError } from '../../src/services/apiError';
import { settingsRecord } from '../../src/services/storage/settingsRecord';
import { reportsRecord } from '../../src/services/storage/sharingRecords';
import { buildCoverage, buildPoint } from '../support/builders';
import { createFakeServices, type FakeServices } from '../support/fakeServices';
import { mockPlatform } from '../support/nativePlatform';
import { advanceTime } from '../support/renderApp';
import { pressButton } from '../support/planningSteps';
import { renderSettings } from '../support/settingsSteps';
import { buildReport, readRecord, seedRecord } from '../support/storedRecords';

const [MAZZARINO] = buildCoverage().areas;
const ENNA = {
  name: 'Enna',
  center: toPosition(buildPoint(0, 30_000)),
  outlines: [
    [
      buildPoint(-1000, 29_000),
      buildPoint(1000, 29_000),
      buildPoint(0, 31_000),
    ],
  ],
  hasData: true,
};

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
});

function mockCoverage(fields: Parameters<typeof buildCoverage>[0]) {
  services.coverageSource.getCoverage.mockResolvedValue(buildCoverage(fields));
}

describe('coverage', () => {
  it('marks a town without roads and does not count it', async () => {
    mockCoverage({ areas: [MAZZARINO, { ...ENNA, hasData: false }] });

    await renderSettings(services);

    expect(screen.getByRole('button', { name: /Enna/ })).toHaveTextContent(
      /No data/
    );
    expect(screen.getByText('Detailed road data: 1 town')).toBeOnTheScreen();
  });

  it('shows a pressed town on the map', async () => {
    mockCoverage({ areas: [MAZZARINO, ENNA] });
    await renderSettings(services);

    await pressButton('Enna');

    const { camera } = services.getMapProps();
    const lat =
      camera.kind === 'center'
        ? camera.center[1]
        : (camera.bounds.north + camera.bounds.south) / 2;
    expect(lat).toBeCloseTo(ENNA.center.lat);
  });

  it('shows a skeleton while loading', async () => {
    services.coverageSource.getCoverage.mockReturnValue(new Promise(() => {}));

    await renderSettings(services);

    expect(
      screen.getByRole('progressbar', { name: 'Loading towns' })
    ).toBeOnTheScreen();
  });

  it('says when the server covers no town', async () => {
    mockCoverage({ areas: [] });

    await renderSettings(services);

    expect(screen.getByText('No towns yet')).toBeOnTheScreen();
  });

  it('says when the roads are samples', async () => {
    mockCoverage({ isSample: true });

    await renderSettings(services);

    expect(screen.getByText(/sample roads, not for driving/)).toBeOnTheScreen();
  });

  it('replaces the offline message with the towns on reconnect', async () => {
    services = createFakeServices({ isOnline: false });
    await renderSettings(services);
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();

    await services.connectivity.setOnline(true);

    expect(screen.getByText('Mazzarino')).toBeOnTheScreen();
  });

  it('offers a retry after a server error', async () => {
    services.coverageSource.getCoverage.mockRejectedValueOnce(
      new ApiError('refused', 503)
    );
    await renderSettings(services);

    await pressButton('Try again');

    expect(screen.getByText('Mazzarino')).toBeOnTheScreen();
  });
});

describe('live updates', () => {
  beforeEach(() => renderSettings(services));

  it('reloads the towns when a new model version is pushed', async () => {
    mockCoverage({ areas: [MAZZARINO, ENNA], modelVersion: '99' });

    await services.coverageSource.emitModelVersion('99');

    expect(screen.getByText('Enna')).toBeOnTheScreen();
    expect(screen.getByText(/Scoring version 99/)).toBeOnTheScreen();
  });

  it('does not reload for the version that it already has', async () => {
    await services.coverageSource.emitModelVersion(
      buildCoverage().modelVersion
    );

    expect(services.coverageSource.getCoverage).toHaveBeenCalledTimes(1);
  });

  it('keeps the towns when a reload fails', async () => {
    services.coverageSource.getCoverage.mockRejectedValue(
      new ApiError('timeout')
    );

    await services.coverageSource.emitModelVersion('99');

    expect(screen.getByText('Mazzarino')).toBeOnTheScreen();
  });

  it('repeats a failed reload after a minute', async () => {
    mockCoverage({ areas: [MAZZARINO, ENNA], modelVersion: '99' });
    services.coverageSource.getCoverage.mockRejectedValueOnce(
      new ApiError('timeout')
    );
    await services.coverageSource.emitModelVersion('99');

    await advanceTime(60_000);

    expect(screen.getByText('Enna')).toBeOnTheScreen();
  });
});

it('holds the updates socket only in the foreground', async () => {
  const { setAppState } = mockPlatform('ios');
  await renderSettings(services);

  await act(() => setAppState('background'));
  expect(services.coverageSource.getWatcherCount()).toBe(0);

  await act(() => setAppState('active'));
  expect(services.coverageSource.getWatcherCount()).toBe(1);
});

describe('privacy', () => {
  it('has sharing off until it is switched on', async () => {
    const { user } = await renderSettings(services);

    await user.press(
      screen.getByRole('switch', {
        name: 'Share anonymous data',
        checked: false,
      })
    );

    expect(readRecord(services, settingsRecord).shareData).toBe(true);
  });

  it('names the map providers that see the area on screen', async () => {
    await renderSettings(services);

    expect(
      screen.getByText(/Mapbox.*Apple Maps or Google Maps/)
    ).toBeOnTheScreen();
  });

  it('counts the reports that are queued or failed', async () => {
    seedRecord(services, reportsRecord, [
      buildReport(),
      buildReport({ id: 'report-2', status: 'failed' }),
    ]);

    await renderSettings(services);

    expect(
      screen.getByText(
        '1 report is waiting to be sent. Our server couldn’t accept 1 report.'
      )
    ).toBeOnTheScreen();
  });
});
