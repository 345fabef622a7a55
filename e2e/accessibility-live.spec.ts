import { audiencesOf } from '@coach/core/catalogue/audience';
import { shippedCatalogue } from '@coach/core/test/media';
import { aProfile } from '@coach/core/test/records';
import { button, buttonWith, heading, press } from './support/controls';
import { inspect, inspectSheet, TOUR_PICTURES } from './support/inspect';
import { becomeTrainee, followInvite, openLobby, pointCameraAt, signIn, startTogether } from './support/live';
import { PREGNANT, test, workout } from './support/live-test';
import { seekTo } from './support/player';
import { seedRecords } from './support/records';

test.slow();
test.use({ downloads: TOUR_PICTURES ? 'stills' : 'none' });

test('accessible, with nothing clipped: her account', async ({ page, server: { inbox } }) => {
  const email = 'alexandra.featherstonehaugh@example.com';
  await becomeTrainee(page, 'Alexandra');
  await page.goto('/settings');
  await buttonWith(page, 'Sign in').click();
  await page.getByRole('textbox').fill('alexandra');
  await press(page, 'Send me a code');
  await inspect('account-address', page.getByRole('dialog'));
  await page.getByRole('textbox').fill(email);
  await press(page, 'Send me a code');
  const code = page.getByRole('textbox', { name: 'Code from the e-mail' });
  await inspect('account-code', code);
  await code.fill(await inbox.codeFor(email));
  await press(page, 'Sign in');
  await inspect('account-signed-in', buttonWith(page, 'Sign out'));
  await inspectSheet(page, 'account-delete', 'Delete account');
  await inspectSheet(page, 'account-delete-all', 'Delete all my data');
});

test('accessible, with nothing clipped: making an invite', async ({ page, server: { inbox } }) => {
  const prenatal = shippedCatalogue().videos.find((video) => audiencesOf(video).includes('pregnant'))!;
  await seedRecords(page, { profile: aProfile(), fit: PREGNANT });
  await page.route('**/v1/live', (route) => route.abort(), { times: 1 });
  await page.goto(`/live#${prenatal.id}`);
  await inspect('live', button(page, 'I have a code'));
  await press(page, 'Invite a friend');
  await inspect('live-hint', heading(page, 'Before you invite her'));
  await press(page, 'Host this one instead');
  await inspect('live-sign-in', heading(page, 'Sign in'));
  await signIn(page, inbox);
  await inspect('live-name', heading(page, 'What shall I call you?'));
  await page.getByRole('textbox').fill('Alexandra');
  await press(page, 'Continue');
  await inspect('live-no-invite', button(page, 'Retry'));
  await press(page, 'Retry');
  await inspect('live-lobby-downloading', page.getByRole('img', { name: 'QR code' }));
  await inspectSheet(page, 'live-cancel', 'Back');
  await page.goto('/');
  await inspect('live-still-open', page.getByText('Your live session is still open'));
});

test.describe(() => {
  test.use({ downloads: 'all' });

  test('accessible, with nothing clipped: training with a friend', async ({ phoneOf, server: { inbox } }) => {
    const [host, guest] = [await phoneOf('Alexandra'), await phoneOf('Oluwaseun')];
    const code = await openLobby(host, inbox, workout.id);

    await followInvite(guest, inbox, 'AAAAAA');
    await press(guest, 'Scan her QR code');
    await inspect('live-join', guest.getByText('I can’t use the camera'));
    await press(guest, 'Stop scanning');
    await pointCameraAt(guest, await host.getByRole('img', { name: /^Invite code/ }).screenshot());
    await press(guest, 'Scan her QR code');
    await inspect('live-scanner', guest.getByText('Point the camera'));
    await press(guest, 'Stop scanning');
    await guest.getByRole('textbox').fill(code);
    await press(guest, 'Join');
    await inspect('live-waiting', guest.getByText('Waiting for Alexandra'));
    await inspect('live-lobby', button(host, 'Remove Oluwaseun'));
    await inspectSheet(host, 'live-remove-guest', 'Remove Oluwaseun');

    await press(host, 'Back');
    await press(host, 'Cancel session');
    await inspect('live-over', heading(guest, 'This session has ended'));
    await press(guest, 'Go to Today');
    await press(host, 'Train with a friend');
    await inspect('live-partners', button(host, 'Remove Oluwaseun'));
    await inspectSheet(host, 'live-remove-partner', 'Remove Oluwaseun');
    await host.goto(`/live/host#${workout.id}`);
    await press(host, 'Invite Oluwaseun');
    await inspect('live-invited', host.getByText('Invited'));
    await inspect('live-invitation', guest.getByText('Alexandra invited you'));
    await press(guest, 'Join');

    await startTogether(host, guest);
    await press(host, 'Pause');
    await seekTo(host, 0.42);
    await press(guest, 'High five');
    await inspect('live-session', host.getByRole('timer'));
    await inspect('live-session-guest', guest.getByRole('timer'));
    await press(host, 'End workout');
    await inspect('live-end', host.getByRole('dialog'));
    await press(host, 'End session');
    await inspect('live-solo', button(guest, 'Continue solo'));
  });
});
