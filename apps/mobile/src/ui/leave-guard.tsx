import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState, type ReactNode } from 'react';
import { goBack } from './back-button';
import { useBrowserGuard } from './browser-guard';
import { ConfirmSheet } from './confirm-sheet';

interface LeaveGuard {
  /** Render this: it is the question, while there is one. */
  question: ReactNode;
  /** Leaves without asking, once her changes are saved. */
  leave: (go?: () => void) => void;
}

/** Asks before Back, a swipe, Android's button or a reload throws away what she has entered. */
export function useLeaveGuard(isDirty: boolean): LeaveGuard {
  const navigation = useNavigation();
  const isSaved = useRef(false);
  const [held, setHeld] = useState<{ carryOn: () => void }>();

  const ask = (carryOn: () => void): void => (isSaved.current ? carryOn() : setHeld({ carryOn }));
  usePreventRemove(isDirty, ({ data }) => ask(() => navigation.dispatch(data.action)));
  useBrowserGuard(isDirty, ask);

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
          held.carryOn();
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
