import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import type { Recording } from './ledger';

export type Outcome = { id: string; recording: Recording } | { id: string; failure: string };

/** Records the moves on several cores, and reports each as it finishes. */
export async function recordAll(
  ids: string[],
  mediaDir: string,
  jobs: number,
  onOutcome: (outcome: Outcome) => void,
): Promise<void> {
  const waiting = [...ids];

  async function work(): Promise<void> {
    const worker = fork(join(import.meta.dirname, 'worker.ts'), [mediaDir], {
      execArgv: ['--import', 'tsx'],
    });
    const handOutNext = (): void => {
      const id = waiting.shift();
      if (id) worker.send(id);
      else worker.disconnect();
    };
    worker.on('message', (outcome: Outcome) => {
      onOutcome(outcome);
      handOutNext();
    });
    handOutNext();
    await once(worker, 'exit');
    if (worker.exitCode !== 0)
      throw new Error('A render process stopped early. Run the command again to resume.');
  }

  await Promise.all(Array.from({ length: Math.min(jobs, ids.length) }, work));
}
