import { useEffect, useState } from "react";

/** Whole seconds since `startedAt`, read from the clock so that a late timer loses none. */
export function useSecondsSince(startedAt: number | null): number {
  const [nowMs, setNowMs] = useState(0);
  useEffect(() => {
    if (startedAt === null) return;
    const timer = setInterval(() => setNowMs(Date.now()), 200);
    return () => clearInterval(timer);
  }, [startedAt]);
  return startedAt === null ? 0 : Math.max(0, Math.floor((nowMs - startedAt) / 1000));
}
