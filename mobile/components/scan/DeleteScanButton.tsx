import { remove, type Scan } from "@wagday/core";
import { useState, type ReactElement } from "react";
import { IconButton } from "@/components/Button";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { formatDay } from "@/lib/format";
import { save } from "@/stores/saving";

export function DeleteScanButton({
  scan,
  onDeleted,
}: {
  scan: Scan;
  onDeleted?: () => void;
}): ReactElement {
  // The scan itself is held, since a list may hand this row another one while the sheet is open.
  const [asked, setAsked] = useState<Scan | null>(null);

  async function confirm(doomed: Scan): Promise<void> {
    if (!(await save([remove("scan", doomed)]))) return;
    setAsked(null);
    onDeleted?.();
  }
  return (
    <>
      <IconButton
        label={`Delete the ${scan.area} scan of ${formatDay(scan.date, "dated")}`}
        icon="trash-can-outline"
        variant="quiet"
        onPress={() => setAsked(scan)}
      />
      {asked && (
        <ConfirmSheet
          title="Delete this scan?"
          text="Its photo and result will be removed. This can’t be undone."
          confirmLabel="Delete scan"
          onConfirm={() => confirm(asked)}
          onClose={() => setAsked(null)}
        />
      )}
    </>
  );
}
