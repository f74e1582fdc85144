import { useSyncExternalStore, type ReactElement } from 'react';

import type { DriveSimulator } from './driveSimulator';

const PLAYBACK_RATES = [1, 2, 4, 8, 16, 64];

interface SimulatorControlsProps {
  simulator: DriveSimulator;
}

export function SimulatorControls({
  simulator,
}: SimulatorControlsProps): ReactElement {
  const {
    route,
    isPlaying,
    playbackRate,
    hasNoise,
    isSignalLost,
    spokenTexts,
  } = useSyncExternalStore(simulator.subscribe, simulator.getState);
  return (
    <>
      <section>
        <h2>Drive simulator</h2>
        {!route && <p>Start a route in the app to drive it.</p>}
        <div className="row">
          <button
            disabled={!route}
            onClick={() => simulator.setState({ isPlaying: !isPlaying })}
          >
            {isPlaying ? 'Pause' : 'Play'}
          </button>
          <button disabled={!route} onClick={() => simulator.leaveRoute()}>
            Leave the route
          </button>
        </div>
        <label>
          Speed
          <select
            value={playbackRate}
            onChange={({ target }) =>
              simulator.setState({ playbackRate: Number(target.value) })
            }
          >
            {PLAYBACK_RATES.map(rate => (
              <option key={rate} value={rate}>
                {rate}×
              </option>
            ))}
          </select>
        </label>
        <label>
          GPS noise
          <input
            type="checkbox"
            checked={hasNoise}
            onChange={() => simulator.setState({ hasNoise: !hasNoise })}
          />
        </label>
        <label>
          No GPS signal
          <input
            type="checkbox"
            checked={isSignalLost}
            onChange={() => simulator.setState({ isSignalLost: !isSignalLost })}
          />
        </label>
      </section>
      <PromptLog spokenTexts={spokenTexts} />
    </>
  );
}

function PromptLog({ spokenTexts }: { spokenTexts: string[] }): ReactElement {
  return (
    <section>
      <h2>Spoken prompts</h2>
      {spokenTexts.length === 0 && <p>Nothing has been spoken yet.</p>}
      <ol reversed aria-label="Spoken prompts">
        {spokenTexts
          .map((text, index) => <li key={index}>{text}</li>)
          .reverse()}
      </ol>
    </section>
  );
}
