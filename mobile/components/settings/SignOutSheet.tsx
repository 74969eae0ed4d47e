import { countOf, listOf } from "@wagday/core";
import { useState, type ReactElement } from "react";
import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { useRecords } from "@/stores/records";
import { useDrafts } from "@/stores/scan-drafts";
import { signOut } from "@/stores/session";
import { sendEverything } from "@/stores/sync";

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const [atRisk, setAtRisk] = useState("");

  async function sendThenSignOut(): Promise<void> {
    if (useRecords.getState().unsentCount > 0) await sendEverything();
    const counts = {
      change: useRecords.getState().unsentCount,
      "unsaved scan": useDrafts.getState().drafts.length,
    };
    const losses = Object.entries(counts).flatMap(([noun, count]) =>
      count > 0 ? countOf(count, noun) : [],
    );
    if (losses.length === 0) await signOut();
    else setAtRisk(listOf(losses));
  }

  const words = atRisk
    ? {
        title: `${atRisk} would be lost`,
        text: "Only this phone has them so far. Stay signed in to keep them.",
      }
    : {
        title: "Sign out?",
        text: "Your records stay in your account. This phone’s copy and its reminders are cleared.",
      };
  const action = atRisk ? (
    <Button label="Sign out anyway" variant="destructive" onPress={signOut} />
  ) : (
    <Button label="Sign out" onPress={sendThenSignOut} />
  );
  return (
    <Sheet
      {...words}
      picture="logout"
      actions={action}
      closeLabel="Stay signed in"
      onClose={onClose}
    />
  );
}
