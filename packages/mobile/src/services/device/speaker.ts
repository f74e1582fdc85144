import Tts from 'react-native-tts';

import type { Language } from '../../domain/apiTypes';
import type { Speaker } from '../services';

const VOICE_LOCALES: Record<Language, string> = { en: 'en-GB', it: 'it-IT' };
const PROGRESS_EVENTS = ['tts-start', 'tts-progress'];
const END_EVENTS = ['tts-finish', 'tts-cancel'];
/** Bounds the wait for an engine that fails or is interrupted mid-prompt. */
const PROMPT_TIMEOUT_MS = 15_000;

/**
 * Gives the engine one prompt at a time. The library stops ducking when a
 * prompt ends, so one in the engine's own queue would play over loud music.
 */
export function createSpeaker(): Speaker {
  let stopCount = 0;
  let queue = Promise.resolve();
  let endPrompt: (() => void) | null = null;

  // iOS logs a warning for each event that has no listener.
  PROGRESS_EVENTS.forEach(eventName => Tts.addListener(eventName, () => {}));
  END_EVENTS.forEach(eventName =>
    Tts.addListener(eventName, () => endPrompt?.())
  );

  async function playPrompt(
    text: string,
    language: Language,
    initialStopCount: number
  ): Promise<void> {
    await configureEngine(language);
    if (stopCount === initialStopCount) {
      const promptEnd = new Promise<void>(resolve => {
        endPrompt = resolve;
      });
      // Tts.speak is typed as synchronous, but it returns a promise, which
      // rejects when Android refuses audio focus.
      await Promise.resolve(Tts.speak(text));
      await promptEnd;
    }
  }

  return {
    speak(text, language) {
      const initialStopCount = stopCount;
      const playback = queue.then(() =>
        waitWithTimeout(playPrompt(text, language, initialStopCount))
      );
      queue = playback.catch(() => {});
      return playback;
    },
    stop() {
      stopCount += 1;
      // Android rejects while its engine is not ready. Nothing is playing then.
      Tts.stop(false).catch(() => {});
    },
  };
}

async function configureEngine(language: Language): Promise<void> {
  await Tts.getInitStatus();
  await Promise.all([
    Tts.setIgnoreSilentSwitch('ignore'),
    Tts.setDucking(true),
    Tts.setDefaultLanguage(VOICE_LOCALES[language]),
  ]);
}

function waitWithTimeout(playback: Promise<void>): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, PROMPT_TIMEOUT_MS);
    playback.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
