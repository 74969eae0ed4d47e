import { useState, type ReactElement } from "react";
import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { Sheet } from "@/components/Sheet";
import { readEverything } from "@/lib/db/dog-files";
import { toCsv, toJson } from "@/lib/export";
import { services } from "@/lib/services";
import { useToday } from "@/stores/clock";
import { useEntitlement } from "@/stores/entitlement";
import { currentAccount, useUser } from "@/stores/records";

export function ExportSheet({ onClose }: { onClose: () => void }): ReactElement {
  const today = useToday();
  const user = useUser();
  const { entitlement } = useEntitlement();
  const [hasFailed, setFailed] = useState(false);

  async function share(format: "json" | "csv"): Promise<void> {
    try {
      const files = await currentAccount().db.read(readEverything);
      if (format === "csv")
        await services.sharing.shareFile(
          `wagday-logs-${today}.csv`,
          "text/csv",
          toCsv(user, files),
        );
      else
        await services.sharing.shareFile(
          `wagday-${today}.json`,
          "application/json",
          toJson(user, entitlement, files),
        );
    } catch {
      setFailed(true);
    }
  }

  return (
    <Sheet
      picture="export-variant"
      title="Export your records"
      text="The files are made on this phone. Photos are listed, but not included."
      closeLabel="Close"
      onClose={onClose}
      actions={
        <>
          <Button label="Logs for a spreadsheet" onPress={() => share("csv")} />
          <Button label="Everything as JSON" variant="tint" onPress={() => share("json")} />
        </>
      }
    >
      {hasFailed && (
        <Notice tone="warm">The file couldn’t be made. Free some space and try again.</Notice>
      )}
    </Sheet>
  );
}
