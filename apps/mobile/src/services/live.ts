import type { AccountMessage, PhoneMessage, RoomMessage } from '@coach/core/live/messages';
import type { RecentPartner } from '@coach/core/live/partners';
import type { Admission, HostRequest, JoinRequest } from '@coach/core/live/session';
import type { FinalClose } from '@coach/core/live/socket';

/** Seats and invites. Every call takes her sign-in token and rejects with a ServerError. */
export interface LiveSessions {
  host(token: string, request: HostRequest): Promise<Admission>;
  join(token: string, request: JoinRequest): Promise<Admission>;
  rejoin(token: string, sessionId: string): Promise<Admission>;
  end(token: string, sessionId: string): Promise<void>;
  removeGuest(token: string, sessionId: string): Promise<void>;
  recentPartners(token: string): Promise<RecentPartner[]>;
  removePartner(token: string, partnerId: string): Promise<void>;
  invite(token: string, sessionId: string, partnerId: string): Promise<void>;
  declineInvite(token: string, sessionId: string): Promise<void>;
}

export interface Listener<Message> {
  onMessage(message: Message): void;
  /** Without a reason, connecting again may help. */
  onClose(reason?: FinalClose): void;
}

export interface Connection {
  /** Gives no sign of delivery: that is what acknowledgements are for. */
  send(message: PhoneMessage): void;
  /** The listener hears nothing more. */
  close(): void;
}

export interface LiveChannel {
  openRoom(sessionId: string, ticket: string, listener: Listener<RoomMessage>): Connection;
  /** Where invites from recent partners arrive. */
  openInbox(token: string, listener: Listener<AccountMessage>): Connection;
}

export interface Haptics {
  /** Confirms a press that she makes without looking. */
  tick(): void;
}

export interface InviteSharing {
  linkTo(code: string): string;
  /** Opens the share sheet. False where there is none. */
  share(message: string): Promise<boolean>;
  /** False if the clipboard refused. */
  copy(text: string): Promise<boolean>;
}
