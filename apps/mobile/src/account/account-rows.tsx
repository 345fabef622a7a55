import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import UserX from 'lucide-react-native/icons/user-round-x';
import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { Row } from '@/ui/row';
import { Divided } from '@/ui/row-group';
import { Sheet } from '@/ui/sheet';
import { showToast } from '@/ui/toast';
import { SignInForm } from './sign-in-form';
import { useAccount } from './use-account';
import { useAttempt } from './use-attempt';

export function AccountRows({ purpose = 'To train with a friend' }: { purpose?: string }): ReactNode {
  const { account, signOut } = useAccount();
  const [sheet, setSheet] = useState<'sign-in' | 'delete'>();
  const close = (): void => setSheet(undefined);
  return (
    <>
      {account ? (
        <Divided>
          <Row icon={LogOut} title="Sign out" detail={account.email} onPress={() => void signOut()} />
          <Row icon={UserX} title="Delete account" danger onPress={() => setSheet('delete')} />
        </Divided>
      ) : (
        <Row icon={LogIn} title="Sign in" detail={purpose} chevron onPress={() => setSheet('sign-in')} />
      )}
      {sheet === 'sign-in' && (
        <Sheet title="Sign in" onClose={close}>
          <SignInForm onSignedIn={close} />
        </Sheet>
      )}
      {sheet === 'delete' && <DeleteAccountSheet onClose={close} />}
    </>
  );
}

function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { deleteAccount } = useAccount();
  const deleting = useAttempt();

  async function confirm(): Promise<void> {
    await deleteAccount();
    onClose();
    showToast('Your account is deleted. Your workouts are still here.');
  }

  return (
    <ConfirmSheet
      danger
      title="Delete your account?"
      message="This removes your e-mail address, live sessions and recent partners from the server. Your plan and workouts stay on this device."
      confirmLabel="Delete account"
      busy={deleting.busy}
      error={deleting.failure && `${deleting.failure}. Your account was not deleted.`}
      onConfirm={() => deleting.run(confirm)}
      onClose={onClose}
    />
  );
}
