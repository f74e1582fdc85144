import { useSyncExternalStore } from 'react';

import { PANEL_HOST_ID } from '../panel/renderPanel';
import './phoneFrame.css';

const SCREEN_SIZE = { width: 390, height: 844 };
const FRAME_HEIGHT_WITH_MARGIN = 900;

function subscribeToResize(listener: () => void) {
  addEventListener('resize', listener);
  return () => removeEventListener('resize', listener);
}

/** Loads this page again in an iframe, so the app has a phone-sized window. */
export function PhoneFrame() {
  const windowHeight = useSyncExternalStore(
    subscribeToResize,
    () => innerHeight
  );
  const scale = Math.min(1, windowHeight / FRAME_HEIGHT_WITH_MARGIN);
  return (
    <main className="wide-layout">
      <iframe
        className="phone-frame"
        title="Largo"
        src={`${location.pathname}?framed`}
        style={{ ...SCREEN_SIZE, scale }}
      />
      <div id={PANEL_HOST_ID} className="panel-host" />
    </main>
  );
}
