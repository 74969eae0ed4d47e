import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";
import type { Sql } from "@/lib/db/local-db";
import { useRecords } from "@/stores/records";

/**
 * Reads what the snapshot doesn't hold, and again after each change while the screen is in view.
 * The last value stays until the next has arrived. `args` must survive JSON.
 */
export function useStored<Args extends unknown[], T>(
  read: (sql: Sql, ...args: Args) => Promise<T>,
  ...args: Args
): T | undefined {
  const [outcome, setOutcome] = useState<{ value?: T; error?: unknown }>({});
  const question = JSON.stringify(args);
  const answered = useRef("");
  useFocusEffect(
    useCallback(() => {
      const readIfStale = (): void => {
        const { account, revision } = useRecords.getState();
        if (answered.current === revision + question) return;
        answered.current = revision + question;
        account?.db
          .read((sql) => read(sql, ...(JSON.parse(question) as Args)))
          .then(
            (value) => setOutcome({ value }),
            (error: unknown) => setOutcome({ error }),
          );
      };
      readIfStale();
      return useRecords.subscribe(readIfStale);
    }, [question, read]),
  );
  if (outcome.error) throw outcome.error;
  return outcome.value;
}
