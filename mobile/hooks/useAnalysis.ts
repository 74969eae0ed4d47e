import { useEffect, useEffectEvent, useState } from "react";
import type { ScanDraft } from "@/stores/scan-drafts";
import { analyse, SCAN_SECONDS, TOO_SLOW, type ScanTrouble } from "@/stores/scanning";

interface Analysis {
  /** Set while the wait is on. */
  startedAt: number | null;
  trouble: ScanTrouble | null;
  start(): void;
  /** Cancels the wait, or puts its trouble away. */
  stop(): void;
}

export function useAnalysis(draft: ScanDraft, startsAtOnce: boolean): Analysis {
  const [startedAt, setStartedAt] = useState(() => (startsAtOnce ? Date.now() : null));
  const [trouble, setTrouble] = useState<ScanTrouble | null>(null);
  const run = useEffectEvent((signal: AbortSignal) => analyse(draft, signal));

  function set(start: number | null, outcome: ScanTrouble | null): void {
    setStartedAt(start);
    setTrouble(outcome);
  }

  useEffect(() => {
    if (startedAt === null) return;
    const wait = new AbortController();
    const deadline = setTimeout(() => set(null, TOO_SLOW), SCAN_SECONDS * 1000);
    void run(wait.signal).then((outcome) => wait.signal.aborted || set(null, outcome));
    return () => {
      clearTimeout(deadline);
      wait.abort();
    };
  }, [startedAt]);

  return { startedAt, trouble, start: () => set(Date.now(), null), stop: () => set(null, null) };
}
