import { useRef, useState } from "react";

/** Runs one call of `action` at a time, so that a double tap acts once. */
export function useOnce(action: () => unknown): [run: () => Promise<void>, isRunning: boolean] {
  const guard = useRef(false);
  const [isRunning, setRunning] = useState(false);
  async function run(): Promise<void> {
    if (guard.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;
    setRunning((guard.current = true));
    await result.finally(() => setRunning((guard.current = false)));
  }
  return [run, isRunning];
}
