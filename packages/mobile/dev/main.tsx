import { createRoot } from 'react-dom/client';

import appIconUrl from '../assets/app-icon.svg';
import { PhoneFrame } from './frame/PhoneFrame';

const root = createRoot(document.getElementById('root')!);
const wideWindowQuery = matchMedia('(min-width: 760px)');
wideWindowQuery.addEventListener('change', () => location.reload());

document.head.append(
  Object.assign(document.createElement('link'), {
    rel: 'icon',
    href: appIconUrl,
  })
);

if (wideWindowQuery.matches) {
  root.render(<PhoneFrame />);
} else {
  const { startPreview } = await import('./startPreview');
  await startPreview(root);
}
