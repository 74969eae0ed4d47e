import { recentMilestone, type DogFile } from "@wagday/core";
import { useEffect, type ReactElement } from "react";
import { Notice } from "@/components/Notice";
import { useBadge } from "@/hooks/useBadge";
import { useToday } from "@/stores/clock";
import { markMilestone, usePreferences } from "@/stores/preferences";
import { StreakBadge } from "./StreakBadge";

/** What Today says once: a badge, and a change that growing up has made. */
export function DogNews({ file }: { file: DogFile }): ReactElement {
  const today = useToday();
  const [badgeDays, dismissBadge] = useBadge(file);
  const milestone = recentMilestone(file.dog, today);
  const key = milestone && `${file.dog.id}/${milestone.key}`;
  const shownOn = usePreferences(({ milestonesShown }) => milestonesShown[key ?? ""]);

  useEffect(() => {
    if (key && shownOn === undefined) markMilestone(key, today);
  }, [key, shownOn, today]);

  return (
    <>
      {badgeDays && <StreakBadge days={badgeDays} onDismiss={dismissBadge} />}
      {key && shownOn === today && (
        <Notice
          icon="sprout-outline"
          title="A new chapter"
          onDismiss={() => markMilestone(key, null)}
        >
          {milestone.arrived}
        </Notice>
      )}
    </>
  );
}
