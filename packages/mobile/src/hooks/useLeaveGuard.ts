import {
  CommonActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';

export interface LeaveGuard {
  isConfirming: boolean;
  confirmLeave: () => void;
  cancelLeave: () => void;
  leaveUnguarded: () => void;
}

/** Holds any navigation away from the screen until the user confirms it. */
export function useLeaveGuard(hasUnsavedChanges: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  const [allowedAction, setAllowedAction] = useState<NavigationAction | null>(
    null
  );

  usePreventRemove(hasUnsavedChanges && allowedAction === null, ({ data }) =>
    setHeldAction(data.action)
  );

  // An effect, because the guard is lifted only by the next render.
  useEffect(() => {
    if (allowedAction) {
      navigation.dispatch(allowedAction);
    }
  }, [allowedAction, navigation]);

  return {
    isConfirming: heldAction !== null && allowedAction === null,
    confirmLeave: () => setAllowedAction(heldAction),
    cancelLeave: () => setHeldAction(null),
    leaveUnguarded: () => setAllowedAction(CommonActions.goBack()),
  };
}
