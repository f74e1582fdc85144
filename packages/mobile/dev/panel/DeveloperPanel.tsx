import appIconUrl from '../../assets/app-icon.svg?inline';
import type { Suggestions } from '../devApi';
import type { DriveSimulator } from '../simulator/driveSimulator';
import { SimulatorControls } from '../simulator/SimulatorControls';
import { DestinationList } from './DestinationList';
import panelCss from './panel.css?inline';
import { PhoneControls } from './PhoneControls';

interface DeveloperPanelProps {
  simulator: DriveSimulator;
  suggestions: Suggestions;
}

export function DeveloperPanel({
  simulator,
  suggestions,
}: DeveloperPanelProps) {
  return (
    <aside className="developer-panel" aria-label="Developer panel">
      <style>{panelCss}</style>
      <h1>
        <img src={appIconUrl} alt="" />
        Largo <span>Developer panel</span>
      </h1>
      <DestinationList destinations={suggestions.destinations} />
      <PhoneControls
        positions={[suggestions.start, ...suggestions.destinations]}
        onMove={position => simulator.moveTo(position)}
      />
      <SimulatorControls simulator={simulator} />
    </aside>
  );
}
