import { checkMove } from '../checks/check-move';
import { loadMove, selectIds } from '../moves/load';

/** Prints whether a move passes the checks, and makes the command fail if it does not. */
export async function reportFaults(id: string): Promise<void> {
  const faults = await loadMove(id).then(
    ({ animation }) => checkMove(animation),
    (error: unknown) => [String(error)],
  );
  console.log([`${faults.length > 0 ? 'FAIL' : 'ok  '} ${id}`, ...faults].join('\n       '));
  if (faults.length > 0) process.exitCode = 1;
}

export async function run(args: string[]): Promise<void> {
  for (const id of selectIds(args)) await reportFaults(id);
}
