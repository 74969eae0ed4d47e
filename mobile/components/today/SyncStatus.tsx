import { countOf, momentAt } from "@wagday/core";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "@/components/Icon";
import { Row } from "@/components/Layout";
import { Notice } from "@/components/Notice";
import { Text } from "@/components/Text";
import { formatClock, formatRelative } from "@/lib/format";
import { useClock } from "@/stores/clock";
import { usePreferences } from "@/stores/preferences";
import { useRecords } from "@/stores/records";
import { dismissRefusals } from "@/stores/saving";
import { useSync } from "@/stores/sync";

/** A quiet line while changes wait or a shared dog's view is old, and a notice when the server has refused any. */
export function SyncStatus({ isShared }: { isShared?: boolean }): ReactElement {
  const isOffline = useSync((sync) => sync.isOffline);
  const waiting = useRecords(({ unsentCount }) => (isOffline ? unsentCount : 0));
  const refusals = useRecords((records) => records.refusals);
  const { day: today, timeZone } = useClock();
  const lastSyncedAt = usePreferences(
    (preferences) => isOffline && isShared && preferences.lastSyncedAt,
  );
  const seen = lastSyncedAt && momentAt(Date.parse(lastSyncedAt), timeZone);
  const lines = [
    seen &&
      `Offline. Others’ ticks are as of ${formatClock(seen.time)} ${formatRelative(seen.day, today, "on ")}.`,
    waiting > 0 && `Saved on this phone · ${countOf(waiting, "change")} waiting to sync`,
  ].filter(Boolean);
  return (
    <>
      {lines.length > 0 && (
        <Row gap={6} style={styles.line}>
          <Icon name="cloud-off-outline" size={16} color="textSoft" />
          <Text variant="caption" color="textSoft">
            {lines.join("\n")}
          </Text>
        </Row>
      )}
      {refusals.length > 0 && (
        <Notice
          tone="warm"
          title={`${countOf(refusals.length, "change")} couldn’t be kept`}
          onDismiss={dismissRefusals}
        >
          {[...new Set(refusals)].join(" ")}
        </Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: "center" },
});
