import type { CrashReporter } from '@/services/crash-reporter';

const NO_REPORTS: CrashReporter = { report() {} };

export function crashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return NO_REPORTS;
  // A browser fetches the SDK apart from the app, so that the first screen neither waits for it nor needs it.
  const loading = import('./sentry').then(
    ({ startSentry }) => startSentry(dsn),
    () => NO_REPORTS,
  );
  return { report: (error) => void loading.then((sentry) => sentry.report(error)) };
}
