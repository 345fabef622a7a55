import { inviteLink } from '@coach/core/live/invite-code';
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';
import type { InviteSharing } from '@/services/live';

export function deviceInviteSharing(serverUrl: string): InviteSharing {
  return {
    linkTo: (code) => inviteLink(serverUrl, code),
    copy: (text) => setStringAsync(text),
    share: (message) =>
      Share.share({ message }).then(
        () => true,
        // A browser also rejects when she closes its share sheet.
        (error: Error) => error.name === 'AbortError',
      ),
  };
}
