import type { Catalogue } from '@coach/core/catalogue/catalogue';
import { downloadedShare, downloadOrder, type Download } from '@coach/core/downloads/download-order';
import { remembered } from '@coach/core/remembered';
import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { StorageFullError, type MediaServices } from '@/services/media';
import { useCatalogue } from './catalogue';

export type DownloadProblem = 'network' | 'storage';

export const problemOf = (error: unknown): DownloadProblem =>
  error instanceof StorageFullError ? 'storage' : 'network';

interface DownloadState {
  /** The paths of the files on the device. */
  held: ReadonlySet<string>;
  /** Why the last attempt left files missing, until another file arrives. */
  problem: DownloadProblem | null;
  /** Attempts in a row that left something undone. */
  failures: number;
  retries: number;
}

export const downloadStore = createStore<DownloadState>(() => ({
  held: new Set(),
  problem: null,
  failures: 0,
  retries: 0,
}));

export function noteHeld(paths: string[]): void {
  if (paths.length > 0)
    downloadStore.setState(({ held }) => ({ held: new Set([...held, ...paths]), problem: null }));
}

export async function removeFiles({ mediaFiles }: MediaServices, paths: string[]): Promise<void> {
  if (paths.length === 0) return;
  downloadStore.setState(({ held }) => ({
    held: new Set([...held].filter((path) => !paths.includes(path))),
  }));
  await mediaFiles.remove(paths);
}

export function retryDownloads(): void {
  downloadStore.setState(({ retries }) => ({ retries: retries + 1, problem: null }));
}

const orders = new WeakMap<Catalogue, Download[]>();

export const orderOf = (catalogue: Catalogue): Download[] => remembered(orders, catalogue, downloadOrder);

interface DownloadProgress {
  /** In whole hundredths, so that a screen is not redrawn for every file. */
  fraction: number;
  done: boolean;
  problem: DownloadProblem | null;
}

/** Progress towards the files at `wanted` or, without it, towards the whole library. */
export function useDownloadProgress(wanted?: readonly string[]): DownloadProgress {
  const catalogue = useCatalogue();
  return useStore(
    downloadStore,
    useShallow(({ held, problem }) => {
      const isHeld = wanted?.every((path) => held.has(path));
      const share = isHeld ? 1 : downloadedShare(orderOf(catalogue), held, wanted);
      const done = isHeld ?? share === 1;
      return { fraction: Math.floor(share * 100) / 100, done, problem: done ? null : problem };
    }),
  );
}
