/** `renders.json`: what has been rendered, and from what. It is saved after each move, so a run can resume. */
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { clipPath, clipsOfMove, stillPath } from '@coach/core/catalogue/move';
import { moveSchema } from '@coach/core/catalogue/schemas';
import { z } from 'zod';
import { writeWhole } from '../write-whole';

const recordingSchema = z.object({
  fingerprint: z.string(),
  /** A rest has none. */
  still: moveSchema.shape.still.optional(),
  take: moveSchema.shape.take,
  otherSide: moveSchema.shape.otherSide,
});
export type Recording = z.infer<typeof recordingSchema>;

export type Ledger = Map<string, Recording>;

const ledgerPath = (mediaDir: string): string => join(mediaDir, 'renders.json');

export function readLedger(mediaDir: string): Ledger {
  if (!existsSync(ledgerPath(mediaDir))) return new Map();
  const saved: unknown = JSON.parse(readFileSync(ledgerPath(mediaDir), 'utf8'));
  return new Map(Object.entries(z.record(z.string(), recordingSchema).parse(saved)));
}

/** One line a move keeps a diff to the moves that changed. */
export function writeLedger(mediaDir: string, ledger: Ledger): void {
  const lines = [...ledger].map(([id, recording]) => `"${id}": ${JSON.stringify(recording)}`);
  writeWhole(ledgerPath(mediaDir), `{\n${lines.sort().join(',\n')}\n}\n`);
}

/** Paths within the media store. */
export function filesOf(recording: Recording): string[] {
  const clips = clipsOfMove(recording).map(clipPath);
  return recording.still ? [...clips, stillPath(recording.still)] : clips;
}
