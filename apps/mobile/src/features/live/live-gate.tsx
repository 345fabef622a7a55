import { DISPLAY_NAME_LENGTH, displayNameSchema } from '@coach/core/account/display-name';
import { useState, type ReactNode } from 'react';
import { SignInForm } from '@/account/sign-in-form';
import { useAccount } from '@/account/use-account';
import { useChangeRecords, useRecords } from '@/store/use-records';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Screen } from '@/ui/screen';

/** Asks for what a live session needs, an account and a name, in place: the address that she came by is kept. */
export function LiveGate({ children }: { children: (displayName: string) => ReactNode }): ReactNode {
  const { account } = useAccount();
  const displayName = useRecords((records) => records.profile?.displayName);

  if (account && displayName) return children(displayName);
  return (
    <Screen narrow back gap={16} title={account ? 'What shall I call you?' : 'Sign in'}>
      {account ? <NameForm /> : <SignInForm />}
    </Screen>
  );
}

function NameForm(): ReactNode {
  const change = useChangeRecords();
  const [typed, setTyped] = useState('');
  const [mistake, setMistake] = useState<string>();

  function save(): void {
    const name = displayNameSchema.safeParse(typed);
    setMistake(name.error?.issues[0]?.message);
    if (name.success)
      change(({ profile }) => ({ profile: profile && { ...profile, displayName: name.data } }));
  }

  return (
    <>
      <Field
        label="Your name"
        hint="Your friend sees this name, and never your e-mail address."
        autoComplete="given-name"
        autoCapitalize="words"
        maxLength={DISPLAY_NAME_LENGTH}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={save}
        error={mistake}
      />
      <Button label="Continue" onPress={save} />
    </>
  );
}
