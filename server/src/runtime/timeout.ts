class TimeoutError extends Error {
  readonly code = 'TIMEOUT';
}

/** Rejects after `timeoutMs`. The operation itself is not cancelled. */
export async function awaitWithTimeout<Result>(
  operation: Promise<Result> | Result,
  timeoutMs: number,
): Promise<Result> {
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new TimeoutError(`Timed out after ${timeoutMs} ms`)),
      timeoutMs,
    );
  });
  try {
    return await Promise.race([operation, timeout]);
  } finally {
    clearTimeout(timer);
  }
}
