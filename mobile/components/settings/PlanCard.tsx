import { useNavigation } from "@react-navigation/native";
import { capitalise } from "@wagday/core";
import type { ReactElement } from "react";
import { PurchaseNotices } from "@/components/billing/PurchaseNotices";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Wrap } from "@/components/Layout";
import { usePurchases } from "@/hooks/usePurchases";
import { formatDayOf } from "@/lib/format";
import { useEntitlement, useIsLocked } from "@/stores/entitlement";

export function PlanCard(): ReactElement {
  const navigation = useNavigation();
  const isLocked = useIsLocked();
  const { entitlement } = useEntitlement();
  const { trouble, restore, manage } = usePurchases();
  const plan = !isLocked && entitlement?.status === "active" ? entitlement.plan : null;
  const until = plan ? entitlement?.expiresAt : entitlement?.trialEndsAt;
  return (
    <Card
      icon="star-outline"
      label={plan ? `${capitalise(plan)} plan` : isLocked ? "No plan" : "Free trial"}
      aside={until && !isLocked ? `Until ${formatDayOf(until)}` : undefined}
    >
      {!plan && (
        <Button label="See plans" size="compact" onPress={() => navigation.navigate("Paywall")} />
      )}
      <Wrap>
        <Button label="Manage" variant="tint" size="compact" onPress={manage} />
        <Button label="Restore" variant="neutral" size="compact" onPress={restore} />
      </Wrap>
      <PurchaseNotices trouble={trouble} />
    </Card>
  );
}
