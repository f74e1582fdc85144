import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createSpeaker } from '../../../src/services/device/speaker';
import {
  flushPromises,
  mockPlatform,
  PLATFORMS,
} from '../../support/nativePlatform';

// The library's JavaScript runs, on top of a mock of its native module.
jest.mock('react-native-tts', () => {
  const methodNames = [
    'addListener',
    'removeListeners',
    'getInitStatus',
    'setDefaultLanguage',
    'setDucking',
    'setIgnoreSilentSwitch',
    'speak',
    'stop',
  ];
  jest.requireActual('react-native').NativeModules.TextToSpeech =
    Object.fromEntries(
      methodNames.map(name => [name, jest.fn(async () => {})])
    );
  return jest.requireActual('react-native-tts');
});

const engine = NativeModules.TextToSpeech;

function finishPrompt() {
  DeviceEventEmitter.emit('tts-finish');
}

/** The first prompt keeps playing until the test ends it. */
async function queueTwoPrompts() {
  engine.speak.mockResolvedValueOnce(undefined);
  const speaker = createSpeaker();
  void speaker.speak('Turn left', 'en');
  void speaker.speak('Narrow road', 'en');
  await flushPromises();
  return speaker;
}

beforeEach(() => {
  jest.clearAllMocks();
  engine.speak.mockImplementation(finishPrompt);
});

describe.each(PLATFORMS)('on %s', platformName => {
  beforeEach(() => void mockPlatform(platformName));

  it('speaks prompts in the order of the calls', async () => {
    const speaker = createSpeaker();

    await Promise.all([
      speaker.speak('Turn left', 'en'),
      speaker.speak('Narrow road', 'en'),
    ]);

    expect(engine.speak.mock.calls).toEqual([
      ['Turn left', {}],
      ['Narrow road', {}],
    ]);
  });

  it('holds a prompt until the previous one has ended', async () => {
    await queueTwoPrompts();
    expect(engine.speak).toHaveBeenCalledTimes(1);

    finishPrompt();
    await flushPromises();

    expect(engine.speak).toHaveBeenCalledTimes(2);
  });

  it('continues after 15 s if the engine reports no end', async () => {
    await queueTwoPrompts();

    await jest.advanceTimersByTimeAsync(15_000);

    expect(engine.speak).toHaveBeenCalledTimes(2);
  });

  it('drops a queued prompt on stop', async () => {
    const speaker = await queueTwoPrompts();

    speaker.stop();
    await jest.advanceTimersByTimeAsync(15_000);

    expect(engine.speak).toHaveBeenCalledTimes(1);
  });

  it('selects the voice of the language', async () => {
    await createSpeaker().speak('Gira a sinistra', 'it');

    expect(engine.setDefaultLanguage).toHaveBeenCalledWith('it-IT');
  });

  it('ducks other audio', async () => {
    await createSpeaker().speak('Turn left', 'en');

    expect(engine.setDucking).toHaveBeenCalledWith(true);
  });

  it('drops a prompt that is stopped while the engine starts', async () => {
    const speaker = createSpeaker();

    const pendingPrompt = speaker.speak('Turn left', 'en');
    speaker.stop();
    await pendingPrompt;

    expect(engine.speak).not.toHaveBeenCalled();
  });

  it('rejects when the engine refuses a prompt', async () => {
    engine.speak.mockRejectedValueOnce(new Error('no audio focus'));

    await expect(createSpeaker().speak('Turn left', 'en')).rejects.toThrow(
      'no audio focus'
    );
  });
});

it('ignores the silent switch on ios', async () => {
  mockPlatform('ios');

  await createSpeaker().speak('Turn left', 'en');

  expect(engine.setIgnoreSilentSwitch).toHaveBeenCalledWith('ignore');
});

it('passes the boolean that stop requires on ios', () => {
  mockPlatform('ios');

  createSpeaker().stop();

  expect(engine.stop).toHaveBeenCalledWith(false);
});

it('rejects when android has no speech engine', async () => {
  mockPlatform('android');
  engine.getInitStatus.mockRejectedValueOnce(new Error('no_engine'));

  await expect(createSpeaker().speak('Turn left', 'en')).rejects.toThrow(
    'no_engine'
  );
});
