/** Settles as `work` does, or rejects as soon as the signal aborts. */
export function unlessAborted<Result>(work: Promise<Result>, signal: AbortSignal | undefined): Promise<Result> {
  return new Promise((resolve, reject) => {
    const giveUp = (): void => reject(new Error('Aborted.'));

    signal?.addEventListener('abort', giveUp);
    work.finally(() => signal?.removeEventListener('abort', giveUp)).then(resolve, reject);
  });
}
