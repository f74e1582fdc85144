import { useSyncExternalStore } from 'react';

import type { Position } from '../../src/domain/apiTypes';
import {
  formatPosition,
  getSettings,
  setParameter,
  subscribeToSettings,
} from '../previewSettings';
import { formatPlace } from './formatPlace';

interface PhoneControlsProps {
  positions: (Position & { label: string })[];
  onMove: (position: Position) => void;
}

export function PhoneControls({ positions, onMove }: PhoneControlsProps) {
  const settings = useSyncExternalStore(subscribeToSettings, getSettings);

  function selectStart(position: Position) {
    setParameter('start', formatPosition(position));
    onMove(position);
  }

  // A phone also restarts an app when its language changes.
  function selectLocale(locale: string) {
    setParameter('locale', locale);
    location.reload();
  }

  return (
    <section>
      <h2>Phone</h2>
      <label>
        Start position
        <select
          value={formatPosition(settings.start ?? positions[0])}
          onChange={event => selectStart(positions[event.target.selectedIndex])}
        >
          {positions.map((position, index) => (
            <option key={index} value={formatPosition(position)}>
              {formatPlace(position)}
            </option>
          ))}
        </select>
      </label>
      <label>
        Language
        <select
          value={settings.locale.startsWith('it') ? 'it' : 'en'}
          onChange={event => selectLocale(event.target.value)}
        >
          <option value="en">English</option>
          <option value="it">Italiano</option>
        </select>
      </label>
      <label>
        Offline
        <input
          type="checkbox"
          checked={settings.isOffline}
          onChange={event =>
            setParameter('offline', String(event.target.checked))
          }
        />
      </label>
      <label>
        Deny location permission
        <input
          type="checkbox"
          checked={settings.isLocationDenied}
          onChange={event =>
            setParameter('denied', String(event.target.checked))
          }
        />
      </label>
    </section>
  );
}
