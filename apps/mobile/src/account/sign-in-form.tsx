import { emailSchema } from '@coach/core/account/sign-in';
import { useState, type ReactNode } from 'react';
import { ServerError } from '@/services/server-error';
import { useServices } from '@/services/services';
import { Field } from '@/ui/field';
import { ErrorNote } from '@/ui/note';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { CodeForm } from './code-form';
import { OnlineButton } from './online-button';
import { useAttempt } from './use-attempt';

export function SignInForm({ onSignedIn }: { onSignedIn?: () => void }): ReactNode {
  const { auth } = useServices();
  const sending = useAttempt();
  const [typed, setTyped] = useState('');
  const [mistake, setMistake] = useState<string>();
  const [sentTo, setSentTo] = useState<string>();
  const [refusedFor, setRefusedFor] = useState<string>();

  async function requestCode(email: string): Promise<void> {
    try {
      await auth.requestCode(email);
      setSentTo(email);
    } catch (error) {
      setRefusedFor(error instanceof ServerError && error.code === 'too_many_tries' ? email : undefined);
      throw error;
    }
  }

  function send(): void {
    const email = emailSchema.safeParse(typed);
    setMistake(email.error?.issues[0]?.message);
    if (email.success) sending.run(() => requestCode(email.data));
  }

  if (sentTo)
    return <CodeForm email={sentTo} onChangeEmail={() => setSentTo(undefined)} onSignedIn={onSignedIn} />;

  // No more codes will be sent for now, but the last one may still work.
  const enterLastCode = refusedFor
    ? { label: 'Enter my last code', onPress: () => setSentTo(refusedFor) }
    : undefined;
  return (
    <Stack gap={16}>
      <Text color="muted">
        You need an account only to train with a friend. I’ll e-mail you a code, so there’s no password. Your
        plan and your health answers stay on this device.
      </Text>
      <Field
        label="E-mail address"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={send}
        error={mistake}
      />
      <ErrorNote message={sending.failure} action={enterLastCode} />
      <OnlineButton label="Send me a code" busy={sending.busy} onPress={send} />
    </Stack>
  );
}
