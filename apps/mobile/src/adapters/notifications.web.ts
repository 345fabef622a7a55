import { REMINDER_TEXT, type DatedReminder } from '@coach/core/reminders/schedule';
import type { NotificationPermission, Notifications } from '@/services/data';

const CHECK_EVERY_MS = 15_000;
/** A laptop that wakes this long after a reminder was due lets it go. */
const STALE_AFTER_MS = 60 * 60_000;

function currentPermission(): NotificationPermission {
  if (!window.isSecureContext || !('Notification' in window)) return 'in_app_only';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

function listen(listeners: Set<() => void>, listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** A page cannot hand a reminder to the system, so it watches the clock for as long as it is open. */
export function deviceNotifications(): Notifications {
  const pending = new Map<string, DatedReminder>();
  const openListeners = new Set<() => void>();
  const dueListeners = new Set<() => void>();

  function show(reminder: DatedReminder): void {
    for (const listener of dueListeners) listener();
    if (currentPermission() !== 'granted') return;
    try {
      // With one tag, two open tabs make one notification.
      const notification = new Notification(REMINDER_TEXT.title, {
        body: REMINDER_TEXT.body,
        tag: reminder.id,
      });
      notification.addEventListener('click', () => {
        notification.close();
        window.focus();
        for (const listener of openListeners) listener();
      });
    } catch {
      // Chrome on Android allows notifications from a service worker only. The page has reminded her.
    }
  }

  function showDue(): void {
    for (const reminder of pending.values()) {
      const lateMs = Date.now() - reminder.at;
      if (lateMs < 0) continue;
      pending.delete(reminder.id);
      if (lateMs < STALE_AFTER_MS) show(reminder);
    }
  }

  // One timeout a reminder would stand still while a laptop sleeps, and overflow after 25 days.
  setInterval(showDue, CHECK_EVERY_MS);

  return {
    remindsWhileClosed: false,
    permission: () => Promise.resolve(currentPermission()),
    async requestPermission() {
      if (currentPermission() === 'undetermined') await Notification.requestPermission();
      return currentPermission();
    },
    pendingIds() {
      showDue();
      return Promise.resolve([...pending.keys()]);
    },
    schedule: (reminder) => Promise.resolve(void pending.set(reminder.id, reminder)),
    cancel: (id) => Promise.resolve(void pending.delete(id)),
    clear: () => Promise.resolve(pending.clear()),
    onOpened: (listener) => listen(openListeners, listener),
    onDue: (listener) => listen(dueListeners, listener),
  };
}
