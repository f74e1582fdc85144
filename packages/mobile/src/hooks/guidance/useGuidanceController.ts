import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { useRecordStore } from '../../context/StorageContext';
import { GuidanceController } from '../../services/guidance/guidanceController';
import type { ActiveTrip } from '../../services/guidance/tripLog';
import { useDrivingProfile } from '../useDrivingProfile';
import { useLanguage } from '../useLanguage';
import { useTripLog } from './useTripLog';
import { useVoice } from './useVoice';

/** Guides `activeTrip` for as long as the calling component is mounted. */
export function useGuidanceController(
  activeTrip: ActiveTrip
): GuidanceController {
  const { t } = useTranslation('guidance');
  const destination = activeTrip.itinerary.destination.label;
  const dependencies = {
    services: useServices(),
    store: useRecordStore(),
    tripLog: useTripLog(),
    profile: useDrivingProfile(),
    language: useLanguage(),
    speakPrompt: useVoice().speakPrompt,
    notification: {
      title: t('notification.title'),
      text: t('notification.text', { destination }),
    },
  };
  const [controller] = useState(
    () => new GuidanceController(activeTrip, dependencies)
  );

  useEffect(() => {
    controller.start();
    return () => controller.stop();
  }, [controller]);

  return controller;
}
