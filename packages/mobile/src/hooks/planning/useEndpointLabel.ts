import { useTranslation } from 'react-i18next';

import {
  CURRENT_LOCATION,
  type EndpointName,
  type TripEndpoint,
} from '../../domain/tripEndpoints';

interface EndpointLabel {
  /** The place's name, or a prompt while `endpoint` is undefined. */
  text: string;
  /** For screen readers: `text` after "From" or "To". */
  description: string;
}

export function useEndpointLabel(
  name: EndpointName,
  endpoint: TripEndpoint | undefined
): EndpointLabel {
  const { t } = useTranslation('planning');
  const text =
    endpoint === CURRENT_LOCATION
      ? t('myLocation')
      : (endpoint?.label ?? t(`endpoint.${name}.placeholder`));
  const label = t(`endpoint.${name}.label`);
  return {
    text,
    description: t('endpoint.description', { label, place: text }),
  };
}
