import { loggedKinds, type CareItem, type CareLog, type DogFile } from "@wagday/core";
import { useState, type ReactElement } from "react";
import { Button, IconButton } from "@/components/Button";
import { Card } from "@/components/Card";
import { StripedRow } from "@/components/StripedRow";
import { Text } from "@/components/Text";
import { formatDay } from "@/lib/format";
import { careCredit } from "@/stores/care";
import { myDeeds, undoDeeds } from "@/stores/deeds";

export function CareHistory({
  file,
  item,
  logs,
}: {
  file: DogFile;
  item: CareItem;
  logs: CareLog[];
}): ReactElement {
  const [shown, setShown] = useState(4);
  return (
    <Card holdsRows={logs.length > 0} icon="history" label="History">
      {logs.length === 0 && (
        <Text variant="cardBody" color="textSoft">
          Each time you mark it done, the date is kept here.
        </Text>
      )}
      {logs.slice(0, shown).map((log) => {
        const date = formatDay(log.date, "dated");
        return (
          <StripedRow
            key={log.id}
            stripe="action"
            title={date}
            note={careCredit(file, item, [log])}
          >
            {myDeeds(file, [log]).length > 0 && (
              <IconButton
                label={`Undo ${date}`}
                icon="undo"
                variant="quiet"
                onPress={() => undoDeeds(file, loggedKinds(item), [log])}
              />
            )}
          </StripedRow>
        );
      })}
      {logs.length > shown && (
        <Button label="Show earlier" variant="text" onPress={() => setShown(shown + 24)} />
      )}
    </Card>
  );
}
