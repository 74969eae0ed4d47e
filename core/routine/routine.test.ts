import fc from "fast-check";
import { expect, test } from "vitest";
import {
  addOwnTask,
  breathAdvice,
  BREEDS,
  cautionsFor,
  changeTask,
  editDog,
  lifeStage,
  planDay,
  plusDays,
  rebuildRoutine,
  recentMilestone,
  skipTask,
  suggestedTasks,
  TASK_TEMPLATES,
  tickTask,
} from "..";
import { anyDog } from "../../test/support/arbitraries";
import { actOn, aDog, aFile, after, TODAY } from "../../test/support/dogs";

const taskOf = (file, id, day = TODAY) => planDay(file, day).find((task) => task.id === id);
const ofCategory = (dog, category, day = TODAY) =>
  planDay(aFile(dog), day).filter(({ template }) => template.category === category);

test.each([
  [111, 4],
  [112, 3],
  [181, 3],
  [182, 2],
])("at %d days old a puppy has %d meals", (days, meals) => {
  expect(ofCategory({ weeks: 0 }, "meal", plusDays(TODAY, days))).toHaveLength(meals);
});

test.each([
  ["medium", "2020-12-29", "puppy"],
  ["medium", "2020-12-30", "adult"],
  ["large", "2021-06-29", "puppy"],
  ["large", "2021-06-30", "adult"],
  ["large", "2026-12-31", "adult"],
  ["large", "2027-01-01", "senior"],
  ["giant", "2026-01-01", "senior"],
])("a %s dog born on 1 January 2020 is, on %s, at the %s stage", (size, day, stage) => {
  expect(lifeStage({ size, birthDate: "2020-01-01" }, day)).toBe(stage);
});

test.each([
  [{ weeks: 7 }, []],
  [{ weeks: 8, size: "giant" }, [10, 10]],
  [{ weeks: 18, size: "small" }, [15, 15]],
  [{ weeks: 18, size: "large" }, [15, 15, 15]],
  [{ weeks: 30, size: "toy", energy: "high" }, [20, 20]],
  [{ weeks: 30, energy: "high" }, [30, 30]],
  [{ weeks: 77, size: "giant" }, [20, 20, 20]],
  [{ size: "toy", energy: "low" }, [15, 15]],
  [{ size: "small" }, [25, 25]],
  [{ size: "large", energy: "high" }, [50, 50]],
  [{ size: "giant", energy: "high" }, [40, 40]],
  [{ weeks: 500, size: "large", energy: "high" }, [35, 35]],
  [{ size: "large", traits: ["brachycephalic"] }, [25, 25]],
  [{ weeks: 20, size: "giant", traits: ["brachycephalic"] }, [15, 15]],
])("%j walks for %j minutes", (dog, minutes) => {
  expect(ofCategory(dog, "walk").map(({ title }) => Number(/\d+/.exec(title)))).toEqual(minutes);
});

test.each([
  [{ coat: "long" }, "brush", 1],
  [{ coat: "curly" }, "brush", 1],
  [{ coat: "double" }, "brush", 3],
  [{ coat: "double", traits: ["long_coat"] }, "brush", 1],
  [{ coat: "wire" }, "brush", 3],
  [{ coat: "short" }, "brush", 7],
  [{ coat: "hairless" }, "brush", undefined],
  [{ coat: "hairless" }, "bare_skin_check", 1],
  [{ coat: "hairless" }, "bare_skin_bath", 7],
  [{ energy: "high" }, "play_session", 1],
  [{ traits: ["floppy_ears"] }, "ear_check", 7],
  [{ traits: ["deep_chested"] }, "rest_after_dinner", 1],
  [{ traits: ["cardiac_prone"] }, "breath_count", 7],
  [{ traits: ["easy_gainer"] }, "shape_check", 7],
  [{ traits: ["skin_folds"] }, "fold_wipe", 1],
  [{ traits: ["sensitive_skin"] }, "skin_check", 7],
  [{ weeks: 500 }, "senior_check", 7],
  [{ weeks: 30 }, "weigh_in", 7],
  [{ breedIds: ["dachshund"] }, "back_care", 7],
  [{ breedIds: ["beagle"], traits: [] }, "ear_check", undefined],
])("for %j, %s repeats every %s days", (dog, id, days) => {
  expect(taskOf(aFile(dog), id)?.everyDays).toBe(days);
});

test("every task, for any dog, names the dog, has two to four steps and appears once", () => {
  fc.assert(
    fc.property(anyDog, (dog) => {
      const file = aFile(dog);
      const tasks = planDay(file, TODAY);
      expect(new Set(tasks.map(({ title }) => title)).size).toBe(tasks.length);
      for (const task of tasks) {
        expect(task.reason).toContain("Maple");
        expect([2, 3, 4]).toContain(task.steps.length);
        const words = [
          task.title,
          task.reason,
          ...task.steps,
          ...cautionsFor(file.dog, task, TODAY),
        ].join(" ");
        expect(words).not.toMatch(
          dog.sex === "f" ? /[{}]|shav|\b(he|him|his)\b/i : /[{}]|shav|\b(she|her)\b/i,
        );
      }
    }),
    { numRuns: 400 },
  );
});

test("an adult of any breed has a calm day, and a template for each task that it suggests", () => {
  for (const { id, suggestedTaskKeys } of BREEDS) {
    const daily = planDay(aFile({ breedIds: [id] }), TODAY).filter(
      ({ everyDays }) => everyDays === 1,
    );
    expect([5, 6, 7, 8], id).toContain(daily.length);
    expect(TASK_TEMPLATES.map(({ key }) => key)).toEqual(expect.arrayContaining(suggestedTaskKeys));
  }
});

test("flat faces get a heat note on each walk, and deep chests the signs of bloat", () => {
  const file = aFile({ breedIds: ["boxer"] });
  const notesOn = (id) => cautionsFor(file.dog, taskOf(file, id), TODAY).join();
  expect(notesOn("morning_walk")).toContain("Heat is dangerous");
  expect(notesOn("evening_walk")).toContain("Heat is dangerous");
  expect(notesOn("rest_after_dinner")).toContain("Dry retching");
});

test("a dog of no known breed is offered only what its traits call for", () => {
  const ids = (dog) => suggestedTasks(aFile(dog), TODAY).map(({ id }) => id);
  expect(ids({ breedText: "Village dog" })).toEqual([]);
  expect(ids({ traits: ["floppy_ears", "long_coat"] })).toEqual(["brush", "ear_check"]);
});

test("off stays off through edits, birthdays and rebuilds", () => {
  fc.assert(
    fc.property(
      anyDog,
      fc.array(fc.tuple(anyDog, fc.nat(400)), { maxLength: 4 }),
      fc.nat(),
      (first, edits, pick) => {
        let [file, day] = [aFile(first), TODAY];
        const tasks = planDay(file, day);
        const hidden = tasks[pick % tasks.length];
        file = after(file, changeTask(file, hidden, { enabled: false }, day));
        for (const [{ size, coat, energy, traits, breedIds }, wait] of edits) {
          day = plusDays(day, wait);
          file = after(
            file,
            editDog(file.dog, { size, coat, energy, traits, breedIds }, actOn(day)),
          );
          file = after(file, rebuildRoutine(file, day));
          expect(rebuildRoutine(file, day)).toEqual([]);
        }
        expect(taskOf(file, hidden.id, day)?.state ?? "hidden").toBe("hidden");
      },
    ),
  );
});

test("a weekly task waits until it is done, and returns 7 days after that", () => {
  let file = aFile();
  const stateAfter = (days) => taskOf(file, "brush", plusDays(TODAY, days)).state;
  const brush = taskOf(file, "brush");
  file = after(
    file,
    skipTask(brush, plusDays(TODAY, 1), actOn(TODAY)),
    tickTask(brush, plusDays(TODAY, 3), actOn(TODAY)),
  );
  expect([0, 1, 2, 3, 4, 9, 10].map(stateAfter)).toEqual([
    "open",
    "skipped",
    "open",
    "done",
    "upcoming",
    "upcoming",
    "open",
  ]);
});

test("an owner's own words are never treated as a template", () => {
  let file = aFile({ name: "{age} $&" });
  file = after(
    file,
    addOwnTask(
      file.dog.id,
      { title: "{name}", reason: "{his}", slot: "midday", everyDays: 2 },
      actOn(TODAY),
    ),
  );
  expect(planDay(file, TODAY).at(-1)).toMatchObject({ title: "{name}", reason: "{his}" });
  expect(taskOf(file, "breakfast").reason).toContain("{age} $&");
});

test("growing up is news only when it happens after the dog was added", () => {
  expect(recentMilestone(aDog({ weeks: 16 }), TODAY)).toBeUndefined();
  expect(recentMilestone(aDog({ weeks: 15 }), plusDays(TODAY, 7)).key).toBe("three-meals");
});

test("breath counts above 30, and above 40, get their advice", () => {
  expect(breathAdvice(30)).toBeNull();
  expect(breathAdvice(31).title).toContain("mention to your vet");
  expect(breathAdvice(40).text).toContain("within an hour");
  expect(breathAdvice(41).text).toContain("in 10 minutes");
});
