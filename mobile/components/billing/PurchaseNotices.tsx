import { DAY_MS } from "@wagday/core";
import type { ReactElement } from "react";
import { Notice } from "@/components/Notice";
import { useClock } from "@/stores/clock";
import { useEntitlement } from "@/stores/entitlement";

// Neither store says when an approval is turned down, and none waits longer than this.
const PENDING_MS = 3 * DAY_MS;

export function PurchaseNotices({ trouble }: { trouble: string | null }): ReactElement {
  const pendingSince = useEntitlement((state) => state.pendingSince);
  const isPending = useClock(
    ({ instant }) => !!pendingSince && Date.parse(instant) - pendingSince < PENDING_MS,
  );
  return (
    <>
      {isPending && (
        <Notice icon="timer-sand" title="Your payment is pending">
          Wagday unlocks as soon as the store approves it.
        </Notice>
      )}
      {trouble && <Notice tone="warm">{trouble}</Notice>}
    </>
  );
}
