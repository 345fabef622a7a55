import type { Records } from '@coach/core/records/records';
import type { DatedReminder } from '@coach/core/reminders/schedule';
import type {
  DataServices,
  Documents,
  KeyValueStorage,
  NotificationPermission,
  Notifications,
  TextFile,
} from '@/services/data';
import { openRecordStore } from '@/store/record-store';

export function memoryStorage(texts = new Map<string, string>()): KeyValueStorage {
  return {
    keys: () => [...texts.keys()],
    read: (key) => texts.get(key),
    write: (key, text) => texts.set(key, text),
    remove: (key) => texts.delete(key),
    clear: () => texts.clear(),
  };
}

/** Notifications that she allows when asked, and that never fall due. */
function memoryNotifications(): Notifications {
  const pending = new Map<string, DatedReminder>();
  let permission: NotificationPermission = 'undetermined';
  return {
    remindsWhileClosed: true,
    permission: () => Promise.resolve(permission),
    requestPermission: () => Promise.resolve((permission = 'granted')),
    pendingIds: () => Promise.resolve([...pending.keys()]),
    schedule: (reminder) => Promise.resolve(void pending.set(reminder.id, reminder)),
    cancel: (id) => Promise.resolve(void pending.delete(id)),
    clear: () => Promise.resolve(pending.clear()),
    onOpened: () => () => {},
  };
}

/** She always picks the file that she last shared. */
function memoryDocuments(): Documents {
  const shared: TextFile[] = [];
  return {
    share: (file) => Promise.resolve(void shared.push(file)),
    pick() {
      const file = shared.at(-1);
      return Promise.resolve(
        file ? { bytes: file.text.length, text: () => Promise.resolve(file.text) } : null,
      );
    },
  };
}

function testDataServices(records: Partial<Records> = {}): DataServices {
  const storage = memoryStorage();
  if (!openRecordStore(storage).change(() => records)) throw new Error('These records break their schemas');
  return {
    storage,
    notifications: memoryNotifications(),
    documents: memoryDocuments(),
    region: { units: 'kg', firstWeekday: 1, usesDecimalComma: false },
  };
}
