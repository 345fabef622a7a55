/**
 * Never runs `work` twice at once. All the calls made during one run share the next, so a burst
 * becomes a batch, and each caller waits for a run that began after her call.
 */
export function oneAtATime(work: () => Promise<void>): () => Promise<void> {
  let latest = Promise.resolve();
  let waiting = false;

  function run(): Promise<void> {
    waiting = false;
    return work();
  }

  return () => {
    if (!waiting) latest = latest.then(run, run);
    waiting = true;
    return latest;
  };
}
