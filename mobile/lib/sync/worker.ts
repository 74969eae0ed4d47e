/** Runs a job one at a time. A failure backs off and tries again, for as long as it takes. */
export interface Worker {
  /** Resolves once a run that began after this call has ended, with whether it went well. */
  run(): Promise<boolean>;
  stop(): void;
}

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 60_000;

/** `step` resolves to true while it has more to do. */
export function createWorker(
  step: () => Promise<boolean>,
  onFailure?: (error: unknown) => void,
): Worker {
  let running: Promise<boolean> | null = null;
  let wanted = false;
  let stopped = false;
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function drain(): Promise<boolean> {
    while (wanted && !stopped) {
      wanted = false;
      try {
        if (await step()) wanted = true;
        failures = 0;
      } catch (error) {
        failures += 1;
        if (!stopped) onFailure?.(error);
      }
    }
    running = null;
    if (failures > 0 && !stopped) {
      const wait = Math.min(FIRST_WAIT_MS * 2 ** (failures - 1), LONGEST_WAIT_MS);
      // The jitter keeps phones from all coming back at once after an outage.
      retry = setTimeout(run, wait * (0.5 + Math.random() / 2));
    }
    return failures === 0 && !stopped;
  }

  function run(): Promise<boolean> {
    clearTimeout(retry);
    wanted = true;
    return (running ??= drain());
  }

  return {
    run,
    stop() {
      stopped = true;
      clearTimeout(retry);
    },
  };
}
