import {
  browserGlobalHandlersIntegration,
  captureException,
  dedupeIntegration,
  init,
  reactNativeErrorHandlersIntegration,
} from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { CrashReporter } from '@/services/crash-reporter';
import { allowedEvent } from './crash-event';

export function startSentry(dsn: string): CrashReporter {
  const uncaughtErrors =
    Platform.OS === 'web' ? browserGlobalHandlersIntegration() : reactNativeErrorHandlersIntegration();
  init({
    dsn,
    release: `coach@${Constants.expoConfig?.version}`,
    // The native SDKs send reports of their own, which never pass through `beforeSend`.
    enableNative: false,
    enableNativeNagger: false,
    sendClientReports: false,
    transportOptions: { fetchOptions: { referrerPolicy: 'no-referrer' } },
    defaultIntegrations: false,
    integrations: [uncaughtErrors, dedupeIntegration()],
    beforeSend: allowedEvent,
  });
  return { report: (error) => void captureException(error) };
}
