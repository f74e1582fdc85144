import type { ReactElement } from 'react';

import { radii, sizes } from '../../theme/metrics';
import type { Tone } from '../../theme/tones';
import type { IconComponent } from './icon';
import { IconDisc } from './IconDisc';

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
}

export function IconTile({
  icon,
  tone = 'primary',
}: IconTileProps): ReactElement {
  return (
    <IconDisc
      icon={icon}
      tone={tone}
      size={sizes.iconTile}
      radius={radii.tile}
    />
  );
}
