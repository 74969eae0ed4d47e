import { useCallback, useState } from "react";
import { messageOf, type Connection } from "@/lib/api/http";
import { currentAccount } from "@/stores/records";

type Ask = (request: (to: Connection) => Promise<unknown>) => Promise<void>;

/** For the few things that need the server at once. `trouble` says why the last one failed. */
export function useRequest(): [ask: Ask, trouble: string | undefined] {
  const [trouble, setTrouble] = useState<string>();
  const ask = useCallback<Ask>(
    (request) =>
      request(currentAccount().connection).then(
        () => setTrouble(undefined),
        (error: unknown) => setTrouble(messageOf(error)),
      ),
    [],
  );
  return [ask, trouble];
}
