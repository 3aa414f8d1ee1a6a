const FIRST_BACKOFF_MS = 1_000;
const LONGEST_BACKOFF_MS = 30_000;

/** Says when to run it next: at once, after a backoff, or only when the loop is woken. */
export type Step = (signal: AbortSignal) => Promise<'again' | 'later' | 'idle'>;

export type RetryLoop = {
  /** There may be work: ends a rest or a backoff. */
  wake: () => void;
  /** The network changed, so the running step may hang on a dead connection: aborts it and starts again at once. */
  restart: () => void;
  stop: () => Promise<void>;
};

/** Runs `step` over and over. After a failure it backs off. */
export function startRetryLoop(step: Step, onFailure: (error: unknown) => void): RetryLoop {
  let isStopped = false;
  let failures = 0;
  let running = new AbortController();
  let wake = (): void => undefined;

  async function runOnce(): Promise<void> {
    running = new AbortController();
    // Made before the step, so that a wake during the step is not missed.
    const woken = new Promise<void>((resolve) => (wake = resolve));

    const outcome = await step(running.signal).catch((error) => {
      if (!running.signal.aborted) onFailure(error);
      return 'later';
    });
    if (running.signal.aborted) return;

    failures = outcome === 'later' ? failures + 1 : 0;
    if (outcome === 'again') return;

    const timer = outcome === 'later' ? setTimeout(wake, backoffMs(failures)) : undefined;
    await woken;
    clearTimeout(timer);
  }

  async function run(): Promise<void> {
    while (!isStopped) await runOnce();
  }

  function restart(): void {
    failures = 0;
    running.abort();
    wake();
  }

  const finished = run();
  return {
    wake: () => wake(),
    restart,
    stop() {
      isStopped = true;
      restart();
      return finished;
    },
  };
}

/** Partly random, so that phones don't all come back to a restarted server in the same instant. */
function backoffMs(failures: number): number {
  const fullMs = Math.min(FIRST_BACKOFF_MS * 2 ** (failures - 1), LONGEST_BACKOFF_MS);
  return fullMs * (0.5 + Math.random() / 2);
}
