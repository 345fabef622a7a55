import Info from 'lucide-react-native/icons/info';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useAccount } from '@/account/use-account';
import { useAttempt } from '@/account/use-attempt';
import { Button } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { Note } from '@/ui/note';
import { Row } from '@/ui/row';
import { useDeleteAll } from './use-delete-all';

export function DeleteAllRow(): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Row icon={Trash} title="Delete all my data" danger onPress={() => setIsAsking(true)} />
      {isAsking && <DeleteAllSheet onClose={() => setIsAsking(false)} />}
    </>
  );
}

function DeleteAllSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { account, deleteAccount } = useAccount();
  const [hadAccount] = useState(account !== null);
  const deletingAccount = useAttempt();
  const deleteAll = useDeleteAll();
  return (
    <ConfirmSheet
      danger
      title="Delete all your data?"
      message="Your profile, plans, workouts, favourites, reminders and downloads will be removed from this device. Only a backup can bring them back."
      confirmLabel="Delete everything"
      error={deletingAccount.failure && `${deletingAccount.failure}. Your account was not deleted.`}
      onConfirm={deleteAll}
      onClose={onClose}
    >
      {hadAccount && (
        <Note icon={Info}>
          {account || deletingAccount.failure
            ? 'You’ll be signed out, but your account stays on the server.'
            : 'Your account is deleted.'}
        </Note>
      )}
      {account && (
        <Button
          variant="secondary"
          label="Delete my account first"
          busy={deletingAccount.busy}
          onPress={() => deletingAccount.run(deleteAccount)}
        />
      )}
    </ConfirmSheet>
  );
}
