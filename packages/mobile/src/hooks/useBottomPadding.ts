import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme/metrics';

/** Clears the home bar, or gives the screen margin on a phone without one. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.lg);
}
