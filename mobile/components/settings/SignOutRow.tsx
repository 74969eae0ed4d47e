import { countOf } from "@wagday/core";
import { useState, type ReactElement } from "react";
import { Button } from "@/components/Button";
import { ListRow } from "@/components/ListRow";
import { Sheet } from "@/components/Sheet";
import { useRecords, useUser } from "@/stores/records";
import { signOut } from "@/stores/session";
import { sendEverything } from "@/stores/sync";

function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const [atRisk, setAtRisk] = useState(0);

  async function sendThenSignOut(): Promise<void> {
    if (useRecords.getState().unsentCount > 0) await sendEverything();
    const unsent = useRecords.getState().unsentCount;
    if (unsent === 0) await signOut();
    else setAtRisk(unsent);
  }

  const words =
    atRisk > 0
      ? {
          title: `${countOf(atRisk, "change")} would be lost`,
          text: "Only this phone has them so far. Stay signed in until you’re back online to keep them.",
        }
      : {
          title: "Sign out?",
          text: "Your records stay in your account. This phone’s copy and its reminders are cleared.",
        };
  const action =
    atRisk > 0 ? (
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

export function SignOutRow(): ReactElement {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <ListRow
        icon="logout"
        title="Sign out"
        value={useUser().email}
        onPress={() => setAsking(true)}
      />
      {isAsking && <SignOutSheet onClose={() => setAsking(false)} />}
    </>
  );
}
