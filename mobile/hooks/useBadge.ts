import { badgeToShow, create, currentRun, type DogFile } from "@wagday/core";
import { useEffect, useState } from "react";
import { readHistory, readRecentDoneDays } from "@/lib/db/history";
import { useToday } from "@/stores/clock";
import { useRecords } from "@/stores/records";
import { save } from "@/stores/saving";
import { useSync } from "@/stores/sync";

/** The size of the badge that the dog has just earned. Showing one records it, so it shows once. */
export function useBadge({ dog, completion }: DogFile): [days: number | null, dismiss: () => void] {
  const today = useToday();
  const [earned, setEarned] = useState<{ on: string; days: number } | null>(null);
  const db = useRecords(({ account, arrivingDogIds }) =>
    arrivingDogIds.includes(dog.id) ? undefined : account?.db,
  );
  // Another phone may have shown it already, so the first sync gets its chance to say so.
  const hasTriedSync = useSync((sync) => sync.hasTried);
  const tickedDays = [...new Set(completion.map(({ date }) => date))].sort().join();
  const on = `${dog.id}/${today}`;

  useEffect(() => {
    if (!db || !hasTriedSync) return;
    const finding = db.read(async (sql) => {
      const run = currentRun(await readRecentDoneDays(sql, dog.id, today), today);
      return badgeToShow(run, await readHistory(sql, dog.id, "badge"));
    });
    void finding.then(async (badge) => {
      if (badge && (await save([create("badge", dog.id, `${badge.days}@${badge.date}`, badge)]))) {
        setEarned({ on, days: badge.days });
      }
    });
  }, [db, dog.id, hasTriedSync, on, tickedDays, today]);

  return [earned?.on === on ? earned.days : null, () => setEarned(null)];
}
