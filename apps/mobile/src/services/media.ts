import type { Timeline } from '@coach/core/cut/timeline';
import type { Download } from '@coach/core/downloads/download-order';

interface CatalogueCopy {
  json: string;
  etag: string | null;
}

export interface FileRange {
  bytes: Uint8Array<ArrayBuffer>;
  fileSize: number;
}

export interface MediaServer {
  /** The server's catalogue, unchecked, or null if it still has this ETag. */
  fetchCatalogue(etag: string | null, signal: AbortSignal): Promise<CatalogueCopy | null>;
  /** Exactly the bytes from `start` up to, but not including, `end`. */
  fetchRange(url: string, start: number, end: number, signal: AbortSignal): Promise<FileRange>;
  /** Makes an address from the catalogue absolute. */
  resolve(url: string): string;
}

/** The device has no room for a file. */
export class StorageFullError extends Error {}

/** The server answered, but not with the file that was asked for. Other files may still arrive. */
export class BadDownloadError extends Error {}

export interface PlayableFile {
  uri: string;
  release: () => void;
}

/** The media kept on the device. A path is a folder and a name, as in `clips/<md5>.mp4`. */
export interface MediaFiles {
  /** Clears away what a killed app left behind, and lists the files. */
  open(): Promise<string[]>;
  /** The file appears at its path whole and checked, or not at all. */
  download(file: Download, signal: AbortSignal): Promise<void>;
  /** An address on the device that an image or a video player can open. */
  uriOf(path: string): Promise<string>;
  readText(path: string): Promise<string | null>;
  write(path: string, contents: string | Uint8Array<ArrayBuffer>): Promise<void>;
  /** Lays written files end to end as one film. */
  join(parts: string[], path: string): Promise<void>;
  /** Joins the timeline's clips, which must all be on the device, into one MP4. */
  stitch(timeline: Timeline): Promise<PlayableFile>;
  /** Does the work of the next `stitch` now. A phone does not: it would write a large file for every glance. */
  stitchAhead?(timeline: Timeline): void;
  /** Whether the file is still there and would pass a download's check. */
  isIntact(file: Download): Promise<boolean>;
  remove(paths: string[]): Promise<void>;
  clear(): Promise<void>;
}

export interface Voice {
  /** Speaks after whatever is being said. */
  say(text: string): void;
  stop(): void;
}

export interface ScreenLock {
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): () => void;
}

export interface MediaServices {
  mediaServer: MediaServer;
  mediaFiles: MediaFiles;
  voice: Voice;
  screenLock: ScreenLock;
}
