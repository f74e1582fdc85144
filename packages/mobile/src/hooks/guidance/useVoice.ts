import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { useRecordStore } from '../../context/StorageContext';
import type { Itinerary } from '../../domain/guidance/itinerary';
import type { Prompt } from '../../domain/guidance/prompt';
import { formatPrompt } from '../../i18n/formatPrompt';
import { voiceRecord } from '../../services/storage/voiceRecord';
import { useFormatters } from '../useFormatters';
import { useLanguage } from '../useLanguage';
import { useStoredState } from '../useStoredState';

interface Voice {
  isMuted: boolean;
  toggleMute: () => void;
  /** Reads the mute setting on each call, so it may outlive its render. */
  speakPrompt: (prompt: Prompt, itinerary: Itinerary) => Promise<void>;
}

export function useVoice(): Voice {
  const { speaker } = useServices();
  const store = useRecordStore();
  const [{ isMuted }, updateVoice] = useStoredState(voiceRecord);
  const { t } = useTranslation(['voice', 'guidance']);
  const { formatNumber } = useFormatters();
  const language = useLanguage();

  function toggleMute(): void {
    updateVoice(() => ({ isMuted: !isMuted }));
    speaker.stop();
  }

  async function speakPrompt(
    prompt: Prompt,
    itinerary: Itinerary
  ): Promise<void> {
    if (!store.get(voiceRecord).isMuted) {
      const text = formatPrompt(prompt, itinerary, { t, formatNumber });
      await speaker.speak(text, language);
    }
  }

  return { isMuted, toggleMute, speakPrompt };
}
