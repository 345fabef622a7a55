import { remembered } from '@coach/core/remembered';
import { useEffect, useState } from 'react';
import { openMedia } from '@/media/sync';
import { useServices, type Services } from '@/services/services';
import { loadFonts } from '@/ui/fonts';

const preparations = new WeakMap<Services, Promise<unknown>>();

/** What the first screen waits for, done once. It never fails: system type is better than no app. */
export function prepare(services: Services): Promise<unknown> {
  return remembered(preparations, services, () => Promise.allSettled([loadFonts(), openMedia(services)]));
}

export function useIsPrepared(): boolean {
  const services = useServices();
  const [isPrepared, setIsPrepared] = useState(false);
  useEffect(() => void prepare(services).then(() => setIsPrepared(true)), [services]);
  return isPrepared;
}
