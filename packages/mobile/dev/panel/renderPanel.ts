import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

export const PANEL_HOST_ID = 'panel-host';

/**
 * Renders `panel` outside the phone's screen: beside the phone frame or, when
 * a phone-sized page has `?panel` in its URL, in a second window.
 */
export function renderPanel(panel: ReactNode): void {
  const host =
    parent.document.getElementById(PANEL_HOST_ID) ?? openPanelWindow();
  if (host) {
    // A reload of the app leaves its previous panel in the host.
    const container = host.ownerDocument.createElement('div');
    host.replaceChildren(container);
    createRoot(container).render(panel);
  }
}

function openPanelWindow(): HTMLElement | undefined {
  return new URLSearchParams(location.search).has('panel')
    ? open('', 'developer-panel', 'width=400,height=844')?.document.body
    : undefined;
}
