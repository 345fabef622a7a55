import { useEffect } from 'react';
import { useServices } from '@/services/services';

export function useCrashReport(error: unknown): void {
  const { crashReporter } = useServices();
  useEffect(() => crashReporter.report(error), [crashReporter, error]);
}
