import type { FC } from 'react';

import type { DriveSimulator } from './driveSimulator';

export const SimulatorControls: FC<{ simulator: DriveSimulator }> = () => null;
