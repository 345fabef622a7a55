import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState, type ReactNode } from 'react';
import { goBack } from './back-button';
import { ConfirmSheet } from './confirm-sheet';

interface LeaveGuard {
  /** Render this: it is the question, while there is one. */
  question: ReactNode;
  /** Leaves without asking, once her changes are saved. */
  leave: (go?: () => void) => void;
}

/** Asks before Back, a swipe or Android's button throws away what she has entered. */
export function useLeaveGuard(isDirty: boolean): LeaveGuard {
  const navigation = useNavigation();
  const isSaved = useRef(false);
  const [held, setHeld] = useState<NavigationAction>();
  usePreventRemove(isDirty, ({ data }) =>
    isSaved.current ? navigation.dispatch(data.action) : setHeld(data.action),
  );

  return {
    question: held && (
      <ConfirmSheet
        title="Discard your changes?"
        message="They haven’t been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        danger
        onConfirm={() => {
          setHeld(undefined);
          navigation.dispatch(held);
        }}
        onClose={() => setHeld(undefined)}
      />
    ),
    leave(go = goBack) {
      isSaved.current = true;
      go();
    },
  };
}
