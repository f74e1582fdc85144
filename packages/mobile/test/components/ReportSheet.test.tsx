import { NavigationContainer } from '@react-navigation/native';
import { render, screen, userEvent } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { AppProviders } from '../../src/components/AppProviders';
import { ReportSheet } from '../../src/components/sharing/ReportSheet';
import { ServicesProvider } from '../../src/context/ServicesContext';
import { reportsRecord } from '../../src/services/storage/sharingRecords';
import { createFakeServices, type FakeServices } from '../support/fakeServices';
import { mockPlatform } from '../support/nativePlatform';
import { advanceTime } from '../support/renderApp';
import { pressButton } from '../support/planningSteps';
import { relaunchApp } from '../support/settingsSteps';
import { readRecord, seedSharing } from '../support/storedRecords';

const onClose = jest.fn();
let services: FakeServices;

beforeEach(() => {
  onClose.mockClear();
  services = createFakeServices();
});

function buildSheet(segmentId: string) {
  return (
    <ServicesProvider services={services}>
      <AppProviders>
        <NavigationContainer>
          <ReportSheet
            road={{ segmentId, streetName: 'Via Roma' }}
            onClose={onClose}
          />
        </NavigationContainer>
      </AppProviders>
    </ServicesProvider>
  );
}

async function renderSheet() {
  render(buildSheet('w1-0'));
  await advanceTime(0);
}

function enterNote(note: string) {
  return userEvent.paste(screen.getByLabelText('Note (optional)'), note);
}

function getSentReports() {
  return services.sharingApi.sendReport.mock.calls.flat();
}

describe('with sharing off', () => {
  beforeEach(async () => {
    await renderSheet();
    await pressButton('Send report');
  });

  it('neither sends nor queues the report when the prompt is declined', async () => {
    await pressButton('Not now');

    expect(getSentReports()).toEqual([]);
    expect(readRecord(services, reportsRecord)).toEqual([]);
  });

  it('sends the report when the prompt is accepted', async () => {
    await pressButton('Turn on and send');

    expect(getSentReports()).toHaveLength(1);
  });
});

describe('with sharing on', () => {
  beforeEach(async () => {
    seedSharing(services);
    await renderSheet();
  });

  it('sends the selected type and the note, then closes', async () => {
    await userEvent.press(screen.getByRole('radio', { name: 'Bad surface' }));
    await enterNote('Deep potholes ');

    await pressButton('Send report');

    expect(getSentReports()).toMatchObject([
      { type: 'bad_surface', note: 'Deep potholes' },
    ]);
    expect(onClose).toHaveBeenCalled();
  });

  it('reports the segment that it was opened on', async () => {
    screen.rerender(buildSheet('w2-0'));

    await pressButton('Send report');

    expect(getSentReports()).toMatchObject([{ segmentId: 'w1-0' }]);
  });

  it('counts an emoji as one character', async () => {
    await enterNote('🚐'.repeat(200));

    expect(screen.getByText('200/200')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send report' })).toBeEnabled();
  });

  it('refuses a note of 201 characters', async () => {
    await enterNote('a'.repeat(201));

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Shorten the note to 200 characters.'
    );
    expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
  });

  it('asks before it discards a note', async () => {
    await enterNote('Deep potholes');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  });

  describe('offline', () => {
    beforeEach(async () => {
      await services.connectivity.setOnline(false);
      await pressButton('Send report');
    });

    it('queues the report and says so', () => {
      expect(readRecord(services, reportsRecord)).toMatchObject([
        { status: 'queued' },
      ]);
      expect(screen.getByText(/^Report saved/)).toBeOnTheScreen();
    });

    it('sends the report on reconnect', async () => {
      await services.connectivity.setOnline(true);

      expect(getSentReports()).toHaveLength(1);
    });

    it('sends the report at the next launch only', async () => {
      const secondLaunch = await relaunchApp(services);
      const thirdLaunch = await relaunchApp(services);

      expect(secondLaunch.services.sharingApi.sendReport).toHaveBeenCalledTimes(
        1
      );
      expect(thirdLaunch.services.sharingApi.sendReport).not.toHaveBeenCalled();
    });
  });
});

it("closes on Android's back button", async () => {
  mockPlatform('android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderSheet();

  for (const [type, listener] of addEventListener.mock.calls) {
    listener({ type, timeStamp: 0 });
  }

  expect(onClose).toHaveBeenCalledTimes(1);
});
