import { SIGN_IN_CODE, signInCodeSchema } from '@coach/core/account/sign-in';
import { useState, type ReactNode } from 'react';
import { useServices } from '@/services/services';
import { Button } from '@/ui/button';
import { Columns } from '@/ui/columns';
import { Field } from '@/ui/field';
import { ErrorNote } from '@/ui/note';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { OnlineButton } from './online-button';
import { useAccount } from './use-account';
import { useAttempt } from './use-attempt';

interface Props {
  email: string;
  onChangeEmail: () => void;
  onSignedIn?: () => void;
}

export function CodeForm({ email, onChangeEmail, onSignedIn }: Props): ReactNode {
  const { auth } = useServices();
  const { signIn } = useAccount();
  const verifying = useAttempt();
  const resending = useAttempt();
  const [typed, setTyped] = useState('');
  const [resent, setResent] = useState(false);

  function verify(): void {
    const code = signInCodeSchema.safeParse(typed);
    if (code.success) verifying.run(() => signIn(email, code.data).then(onSignedIn));
    else verifying.setFailure(code.error.issues[0]?.message);
  }

  async function resend(): Promise<void> {
    await auth.requestCode(email);
    verifying.setFailure(undefined);
    setTyped('');
    setResent(true);
  }

  return (
    <Stack gap={16}>
      <Text color="muted" aria-live="polite">
        I sent {resent ? 'a new code' : 'a code'} to {email}. It works for {SIGN_IN_CODE.minutes} minutes.
      </Text>
      <Field
        label="Code from the e-mail"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={verify}
        error={verifying.failure}
      />
      <ErrorNote message={resending.failure} />
      <OnlineButton label="Sign in" busy={verifying.busy} onPress={verify} />
      <Columns>
        <Button
          variant="quiet"
          label="Send a new code"
          busy={resending.busy}
          onPress={() => resending.run(resend)}
        />
        <Button variant="quiet" label="Change address" onPress={onChangeEmail} />
      </Columns>
    </Stack>
  );
}
