import type { ReactNode } from 'react';
import { Button } from './button';
import { ErrorNote } from './note';
import { Sheet } from './sheet';
import { Text } from './text';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  busy?: boolean;
  error?: string | null;
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet(props: Props): ReactNode {
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    danger,
    busy,
    error,
    onConfirm,
    onClose,
    children,
  } = props;
  const answers = (
    <>
      <Button label={confirmLabel} variant={danger ? 'danger' : 'primary'} busy={busy} onPress={onConfirm} />
      <Button label={cancelLabel} variant="secondary" onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={answers}>
      <Text color="muted">{message}</Text>
      {children}
      <ErrorNote message={error} />
    </Sheet>
  );
}
