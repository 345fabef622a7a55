import type { DatedReminder } from '@coach/core/reminders/schedule';
import type { Notifications } from '@/services/data';

let queue: Promise<unknown> = Promise.resolve();
const reconciledSinceLaunch = new WeakSet<Notifications>();

/** One at a time, or a slow earlier pass would bring back what a later one cancelled. */
function inTurn(task: () => Promise<void>): Promise<void> {
  const turn = queue.then(task, task);
  queue = turn;
  return turn;
}

/** Makes the system's pending notifications equal `wanted`. It cancels first, to stay within iOS's limit. */
export function reconcileReminders(
  notifications: Notifications,
  wanted: readonly DatedReminder[],
): Promise<void> {
  return inTurn(async () => {
    const pending = await notifications.pendingIds();
    const stale = pending.filter((id) => !wanted.some((reminder) => reminder.id === id));
    // After a force-stop Android still lists notifications whose alarms it has dropped.
    const trusted = reconciledSinceLaunch.has(notifications) ? pending : [];
    for (const id of stale) await notifications.cancel(id);
    for (const reminder of wanted) if (!trusted.includes(reminder.id)) await notifications.schedule(reminder);
    reconciledSinceLaunch.add(notifications);
  });
}

export const clearReminders = (notifications: Notifications): Promise<void> =>
  inTurn(() => notifications.clear());
