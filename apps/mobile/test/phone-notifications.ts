import { Platform } from 'react-native';

interface Request {
  identifier: string;
  trigger: { type: string; date: number; channelId?: string };
}

const IOS_LIMIT = 64;
const isAndroid = Platform.OS === 'android';

const freshPhone = () => ({
  pending: new Map<string, Request>(),
  channels: new Map<string, { importance: number }>(),
  status: 'undetermined' as 'undetermined' | 'granted' | 'denied' | 'provisional',
  /** What she will say to the permission prompt. */
  answer: 'granted' as 'granted' | 'denied',
  launchingTap: null as object | null,
  tapListeners: new Set<() => void>(),
});

export const phone = freshPhone();
export const resetPhone = (): unknown => Object.assign(phone, freshPhone());

function permissions(): Promise<object> {
  const { status } = phone;
  // Android 13 says "denied" until she agrees, and would prompt once more after a first refusal.
  if (isAndroid)
    return Promise.resolve({ status: status === 'granted' ? status : 'denied', canAskAgain: true });
  return Promise.resolve({
    status: status === 'provisional' ? 'undetermined' : status,
    canAskAgain: status !== 'denied',
    ios: { status: ['undetermined', 'denied', 'granted', 'provisional'].indexOf(status) },
  });
}

/** Stands in for expo-notifications, with the limits that its source and each platform's documents state. */
export const expoNotifications = {
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  IosAuthorizationStatus: { PROVISIONAL: 3 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: () => {},
  setNotificationChannelAsync(id: string, channel: { importance: number }) {
    if (!phone.channels.has(id)) phone.channels.set(id, channel);
    return Promise.resolve(phone.channels.get(id));
  },
  getPermissionsAsync: permissions,
  requestPermissionsAsync() {
    const prompts = phone.status === 'undetermined' && (!isAndroid || phone.channels.size > 0);
    if (prompts) phone.status = phone.answer;
    return permissions();
  },
  scheduleNotificationAsync(request: Request) {
    const isPast = request.trigger.date <= Date.now();
    if (isPast && !isAndroid) return Promise.reject(new Error('time interval must be greater than 0'));
    const isKept = isAndroid
      ? !isPast && phone.channels.has(request.trigger.channelId ?? '')
      : phone.pending.size < IOS_LIMIT;
    if (isKept) phone.pending.set(request.identifier, request);
    return Promise.resolve(request.identifier);
  },
  getAllScheduledNotificationsAsync: () => Promise.resolve([...phone.pending.values()]),
  cancelScheduledNotificationAsync: (id: string) => Promise.resolve(phone.pending.delete(id)),
  cancelAllScheduledNotificationsAsync: () => Promise.resolve(phone.pending.clear()),
  dismissAllNotificationsAsync: () => Promise.resolve(),
  getLastNotificationResponse: () => phone.launchingTap,
  clearLastNotificationResponse: () => (phone.launchingTap = null),
  addNotificationResponseReceivedListener(listener: () => void) {
    phone.tapListeners.add(listener);
    return { remove: () => phone.tapListeners.delete(listener) };
  },
};
