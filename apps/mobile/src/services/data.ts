import type { Unit } from '@coach/core/records/weight';
import type { DatedReminder } from '@coach/core/reminders/schedule';

/** Text by key, read and written at once. A write that fails throws. */
export interface KeyValueStorage {
  /** Her browser's settings let the app keep nothing, so every write fails. */
  isBlocked?: boolean;
  keys(): string[];
  read(key: string): string | undefined;
  write(key: string, text: string): void;
  remove(key: string): void;
  clear(): void;
  /** Reports writes made by another copy of the app, such as a second browser tab. */
  onOutsideWrite?(listener: () => void): () => void;
}

/** `in_app_only` is a browser with no notifications to allow: the page itself reminds her. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined' | 'in_app_only';

export interface Notifications {
  /** False in a browser, which can remind her only while the app is open. */
  remindsWhileClosed: boolean;
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Absent in a browser, whose settings no page can open. */
  openSettings?(): Promise<void>;
  pendingIds(): Promise<string[]>;
  schedule(reminder: DatedReminder): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Cancels every pending reminder and takes down those already shown. */
  clear(): Promise<void>;
  /** Reports a tap on a reminder, including the tap that launched the app. */
  onOpened(listener: () => void): () => void;
  /** Reports a reminder that falls due, where the system cannot be relied on to show it. */
  onDue?(listener: () => void): () => void;
}

export interface TextFile {
  name: string;
  mimeType: 'application/json' | 'text/csv';
  text: string;
}

export interface PickedFile {
  bytes: number;
  text(): Promise<string>;
}

export interface Documents {
  /** Opens the share sheet on a phone, and downloads the file in a browser. */
  share(file: TextFile): Promise<void>;
  /** Gives null when she cancels. */
  pick(): Promise<PickedFile | null>;
  /** Removes the copies that sharing and picking leave in a phone's cache. */
  removeCopies?(): void;
}

export interface Region {
  units: Unit;
  /** The weekday on which her calendar's weeks begin: 0 is Sunday. */
  firstWeekday: number;
  usesDecimalComma: boolean;
}

export interface DataServices {
  storage: KeyValueStorage;
  notifications: Notifications;
  documents: Documents;
  region: Region;
}
