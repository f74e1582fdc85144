import { useSyncExternalStore } from 'react';

import './systemBars.css';

const CLOCK_INTERVAL_MS = 5_000;

function subscribeToClock(listener: () => void) {
  const timer = setInterval(listener, CLOCK_INTERVAL_MS);
  return () => clearInterval(timer);
}

function formatTime(): string {
  const now = new Date();
  return `${now.getHours()}:${String(now.getMinutes()).padStart(2, '0')}`;
}

/** The status bar and home indicator that a phone draws in its safe areas. */
export function SystemBars() {
  const time = useSyncExternalStore(subscribeToClock, formatTime);
  return (
    <div className="system-bars" aria-hidden>
      <div className="status-bar" data-time={time}>
        <svg width="54" height="13" viewBox="0 0 54 13" fill="currentColor">
          <rect y="8" width="3.4" height="4.5" rx="1" />
          <rect x="5" y="5.5" width="3.4" height="7" rx="1" />
          <rect x="10" y="3" width="3.4" height="9.5" rx="1" />
          <rect x="15" y="0.5" width="3.4" height="12" rx="1" />
          <rect x="29" y="2" width="20" height="9" rx="2.2" />
          <g opacity="0.45">
            <rect
              x="27.5"
              y="0.5"
              width="23"
              height="12"
              rx="3.6"
              fill="none"
              stroke="currentColor"
            />
            <rect x="52" y="4.5" width="1.5" height="4" rx="0.75" />
          </g>
        </svg>
      </div>
      <div className="home-indicator" />
    </div>
  );
}
