import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { useUnloadWarning } from './useUnloadWarning';

/** Holds back any navigation away from the screen while `hasUnsavedEdits`, until it is confirmed. */
export function useLeaveGuard(hasUnsavedEdits) {
  const navigation = useNavigation();
  const isLeaveAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);

  useUnloadWarning(hasUnsavedEdits);
  usePreventRemove(hasUnsavedEdits, ({ data }) => {
    if (isLeaveAllowedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    isAsking: blockedAction !== null,
    confirmLeave: () => navigation.dispatch(blockedAction),
    cancelLeave: () => setBlockedAction(null),
    allowLeave: () => {
      isLeaveAllowedRef.current = true;
    },
  };
}
