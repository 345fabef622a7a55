import { API_ERRORS } from '@coach/core/api-error';
import { INVITE_CODE_LENGTH, parseInviteCode } from '@coach/core/live/invite-code';
import { LIVE_TIMING } from '@coach/core/live/timing';
import { Redirect, useLocalSearchParams } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { OnlineButton } from '@/account/online-button';
import { useServices } from '@/services/services';
import { useRecords } from '@/store/use-records';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { LiveGate } from '../live-gate';
import { Scanner } from './scanner';
import { useAdmission } from './use-admission';

/** Reached from "I have a code", or by an invite's link with the code in it. */
export function JoinScreen(): ReactNode {
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  const onboarded = useRecords((records) => records.profile !== null);
  if (!onboarded) return <Redirect href={{ pathname: '/onboarding', params: { join: code } }} />;
  return (
    <LiveGate>{(displayName) => <JoinForm key={code} linked={code} displayName={displayName} />}</LiveGate>
  );
}

function JoinForm({ linked, displayName }: { linked: string; displayName: string }): ReactNode {
  const { liveSessions } = useServices();
  const { enter, busy, failure, setFailure } = useAdmission();
  const [typed, setTyped] = useState(linked);
  const [scanning, setScanning] = useState(false);

  function join(text: string): void {
    const code = parseInviteCode(text);
    if (code) enter((token) => liveSessions.join(token, { code, displayName }));
    else setFailure(text.trim() ? API_ERRORS.invite_not_valid.message : 'Enter the code from your friend');
  }

  function onScan(code: string): void {
    setScanning(false);
    setTyped(code);
    join(code);
  }

  const joinByLink = useEffectEvent(join);
  useEffect(() => {
    if (linked) joinByLink(linked);
  }, [linked]);

  const byHand = (
    <>
      <Text color="muted">
        Enter the {INVITE_CODE_LENGTH} characters on your friend’s screen, or paste her link. A code works for{' '}
        {LIVE_TIMING.inviteMs / 60_000} minutes.
      </Text>
      <Field
        label="Invite code"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => join(typed)}
        error={failure}
      />
      <OnlineButton label="Join" busy={busy} onPress={() => join(typed)} />
    </>
  );

  return (
    <Screen narrow back gap={16} title="Join a friend">
      {scanning ? <Scanner onScan={onScan} fallback={byHand} /> : byHand}
      <Button
        variant="secondary"
        icon={ScanLine}
        label={scanning ? 'Stop scanning' : 'Scan her QR code'}
        onPress={() => setScanning(!scanning)}
      />
    </Screen>
  );
}
