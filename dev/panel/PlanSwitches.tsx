import { capitalise } from "@wagday/core";
import { useState, type ReactElement } from "react";
import { Labelled } from "@/components/Field";
import { Segments } from "@/components/Segments";
import { send } from "@/lib/api/http";
import type { PurchaseOutcome } from "@/lib/billing";
import { services } from "@/lib/services";
import { checkEntitlement, useEntitlement } from "@/stores/entitlement";
import { devBilling } from "../stand-ins/billing";

const STATES = ["trial", "trial-ending", "active", "expired"];
const OUTCOMES: PurchaseOutcome[] = ["bought", "pending", "cancelled"];

export function PlanSwitches(): ReactElement | null {
  const { entitlement } = useEntitlement();
  const [outcome, setOutcome] = useState(devBilling.nextOutcome);
  if (!entitlement) return null;

  const setStatus = (status: string): Promise<void> =>
    send(services, {
      method: "POST",
      url: "/dev/entitlement",
      data: { userId: entitlement.userId, status },
    }).then(checkEntitlement);
  function chooseOutcome(nextOutcome: PurchaseOutcome): void {
    Object.assign(devBilling, { nextOutcome });
    setOutcome(nextOutcome);
  }
  return (
    <>
      <Labelled label="Access">
        <Segments
          label="Access"
          options={STATES}
          nameOf={(state) => capitalise(state.replace("-", " "))}
          value={entitlement.status}
          onChange={setStatus}
        />
      </Labelled>
      <Labelled label="The next purchase is">
        <Segments
          label="The next purchase is"
          options={OUTCOMES}
          nameOf={capitalise}
          value={outcome}
          onChange={chooseOutcome}
        />
      </Labelled>
    </>
  );
}
