import { planDay, takeBack, tickTask } from "@wagday/core";
import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { actOn, aDog } from "../../test/support/dogs";
import { phoneWith } from "../../test/support/local-db";
import { readHistory } from "./db/history";
import { updateRecaps } from "./recaps";

test("every missing month gets its recap, and only a synced phone corrects one", async () => {
  const { db, save, fileOn } = await phoneWith(aDog({ addedOn: "2027-01-20" }));
  const update = (isSynced, today = "2027-04-02") =>
    updateRecaps(db, { today, isSynced, newId: randomUUID });
  const { dog } = await fileOn("2027-04-02");
  const streaks = async () =>
    (await db.read((sql) => readHistory(sql, dog.id, "recap"))).map(
      ({ month, bestStreak }) => `${month}: ${bestStreak}`,
    );

  expect([await update(false), await update(true)]).toEqual([true, false]);
  expect(await streaks()).toEqual(["2027-03: 0", "2027-02: 0", "2027-01: 0"]);

  const [task] = planDay(await fileOn("2027-04-02"), "2027-02-10");
  const lateTick = tickTask(task, "2027-02-10", actOn("2027-02-10"));
  await save(lateTick);
  expect([await update(false), await update(true), await update(true)]).toEqual([
    false,
    true,
    false,
  ]);
  expect(await streaks()).toContain("2027-02: 1");

  await save(takeBack(lateTick));
  await update(true, "2027-05-01");
  expect(await streaks()).toEqual(["2027-04: 0", "2027-03: 0", "2027-02: 0", "2027-01: 0"]);
});

test("undoing the only tick of the month before the dog was added corrects that recap", async () => {
  const today = "2027-03-02";
  const { db, save, fileOn } = await phoneWith(aDog({ addedOn: today }));
  const file = await fileOn(today);
  const filledIn = tickTask(planDay(file, today)[0], "2027-02-28", actOn(today));
  for (const changes of [filledIn, takeBack(filledIn)]) {
    await save(changes);
    await updateRecaps(db, { today, isSynced: true, newId: randomUUID });
  }
  const recaps = await db.read((sql) => readHistory(sql, file.dog.id, "recap"));
  expect(recaps).toMatchObject([{ month: "2027-02", bestStreak: 0 }]);
});
