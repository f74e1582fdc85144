import Tts from 'react-native-tts';

import type { Language } from '../../domain/apiTypes';
import type { Speaker } from '../services';

const VOICE_LOCALES: Record<Language, string> = { en: 'en-GB', it: 'it-IT' };
const SPEECH_EVENTS = ['tts-start', 'tts-progress', 'tts-finish', 'tts-cancel'];

export function createSpeaker(): Speaker {
  let stopCount = 0;

  // iOS logs a warning for each event that has no listener.
  SPEECH_EVENTS.forEach(eventName => Tts.addListener(eventName, () => {}));

  return {
    async speak(text, language) {
      const initialStopCount = stopCount;
      await configureEngine(language);
      if (stopCount === initialStopCount) {
        // Tts.speak is typed as synchronous, but it returns a promise, which
        // rejects when Android refuses audio focus.
        await Promise.resolve(Tts.speak(text));
      }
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
