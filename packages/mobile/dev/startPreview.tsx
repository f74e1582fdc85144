import type { Root } from 'react-dom/client';
import { TextInput } from 'react-native';

import { App } from '../App';
import { waitForSuggestions } from './devApi';
import { SystemBars } from './frame/SystemBars';
import { DeveloperPanel } from './panel/DeveloperPanel';
import { renderPanel } from './panel/renderPanel';
import { createPreviewServices } from './previewServices';
import { getSettings } from './previewSettings';
import { DriveSimulator } from './simulator/driveSimulator';

// BottomSheetTextInput calls currentlyFocusedInput, which react-native-web lacks.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

export async function startPreview(root: Root): Promise<void> {
  root.render(<p className="startup-message">Waiting for the API to start…</p>);
  const suggestions = await waitForSuggestions();
  const simulator = new DriveSimulator(
    getSettings().start ?? suggestions.start
  );

  root.render(
    <>
      <App services={createPreviewServices(simulator)} />
      <SystemBars />
    </>
  );
  renderPanel(
    <DeveloperPanel simulator={simulator} suggestions={suggestions} />
  );
}
