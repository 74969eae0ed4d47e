import { daysFrom, planDay, plusDays } from "@wagday/core";
import { expect, test } from "vitest";
import { routineHistory } from "../../../dev/api/sample/history";
import { aDog, TODAY } from "../../../test/support/dogs";
import { phoneWith } from "../../../test/support/local-db";
import { readEverything } from "./dog-files";
import { readSnapshot } from "./snapshot";

test("with five years of ticks for three dogs, Today reads one week by index, and is right", async () => {
  const addedOn = plusDays(TODAY, -1826);
  const dogs = [1, 2, 3].map(() => aDog({ weeks: 330, addedOn, breedIds: ["beagle"] }));
  const { db, save } = await phoneWith(dogs[0]);
  for (const dog of dogs)
    await save(routineHistory(dog, daysFrom(addedOn, plusDays(TODAY, -1)), TODAY));

  const steps = [];
  const { files } = await db.read((sql) => {
    async function getAllAsync(query, params) {
      steps.push(...(await sql.getAllAsync(`EXPLAIN QUERY PLAN ${query}`, params)));
      return sql.getAllAsync(query, params);
    }
    return readSnapshot({ getAllAsync }, TODAY);
  });
  const whole = (await db.read(readEverything)).find(({ dog }) => dog.id === dogs[0].id);
  const states = (file) =>
    daysFrom(plusDays(TODAY, -7), TODAY).map((day) =>
      planDay(file, day).map(({ id, state }) => id + state),
    );

  expect(whole.completion.length).toBeGreaterThan(10_000);
  expect(files[0].completion.length).toBeLessThan(80);
  expect(steps.filter(({ detail }) => /^SCAN (records|log)/.test(detail))).toEqual([]);
  expect(states(files[0])).toEqual(states(whole));
});
