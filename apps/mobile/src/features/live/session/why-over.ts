import type { FinalClose } from '@coach/core/live/socket';

export const WHY_OVER: Record<FinalClose, string> = {
  ended: 'This session has ended',
  expired: 'The invite has expired',
  removed: 'The host closed your place in this session',
  replaced: 'You opened this session somewhere else',
  signed_out: 'You were signed out',
};
