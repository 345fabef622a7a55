import { Platform } from 'react-native';
import type { CrashReporter } from '@/services/crash-reporter';
import { whenIdle } from '@/ui/when-idle';

const NO_REPORTS: CrashReporter = { report() {} };

export function crashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return NO_REPORTS;
  // A browser fetches the SDK once the app is up. The first screen must not wait for it, and until then
  // Expo cannot fetch a bundle.
  const loading = new Promise<void>((begin) => (Platform.OS === 'web' ? whenIdle(begin) : begin()))
    .then(() => import('./sentry'))
    .then(
      ({ startSentry }) => startSentry(dsn),
      () => NO_REPORTS,
    );
  return { report: (error) => void loading.then((sentry) => sentry.report(error)) };
}
