import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState } from 'react';

export interface LeaveGuard {
  /** Someone tried to leave, and hasn't yet said whether they mean it. */
  asking: boolean;
  stay: () => void;
  leave: () => void;
  /** Lets the screen go without a question, once its form is saved. */
  release: () => void;
}

/** Holds a screen with typed text against Back, the swipe and Android's button. */
export function useLeaveGuard(dirty: boolean): LeaveGuard {
  const navigation = useNavigation();
  const released = useRef(false);
  const [held, setHeld] = useState<NavigationAction | null>(null);

  usePreventRemove(dirty, ({ data }) => {
    if (released.current) navigation.dispatch(data.action);
    else setHeld(data.action);
  });

  return {
    asking: held !== null,
    stay: () => setHeld(null),
    leave() {
      setHeld(null);
      if (held) navigation.dispatch(held);
    },
    release() {
      released.current = true;
    },
  };
}
