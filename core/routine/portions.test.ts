import { expect, test } from "vitest";
import { dailyCalories, logMeasurement, plusDays, portionFor } from "..";
import { actOn, aDog, aFile, after, TODAY } from "../../test/support/dogs";

test.each([
  [10, {}, 571],
  [4, { weeks: 10 }, 594],
  [15, { weeks: 20 }, 1387],
  [28, { weeks: 52, size: "large", neutered: false, energy: "high" }, 1619],
  [30, { weeks: 500, traits: ["easy_gainer"], energy: "low" }, 1077],
  [2, { neutered: true }, 171],
  [49, { neutered: true }, 1880],
  [2, { weeks: 7 }, null],
  [10, { specialDiet: true }, null],
])("a %d kg dog, %j, needs %s kcal", (kg, dog, kcal) => {
  expect(dailyCalories(aDog(dog), kg, TODAY)).toBe(kcal);
});

const grams = (amount) => ({ amount, unit: "g", date: TODAY });

test.each([
  [{}, "About 286 kcal"],
  [{ kcalPerKg: 3500 }, "About 82 g"],
  [{ kcalPerCup: 380 }, "About ¾ cup"],
  [{ kcalPerCup: 450, weightKg: 2 }, "About 9 tsp"],
  [{ kcalPerKg: 3500, dailyFood: grams(200) }, "About 100 g"],
  [{ dailyFood: { amount: 3, unit: "cup", date: TODAY } }, "About 1½ cups"],
  [{ specialDiet: true, kcalPerKg: 3500 }, "Ask your vet"],
  [{ specialDiet: true, dailyFood: grams(150) }, "About 75 g"],
  [{ weeks: 6, dailyFood: grams(150) }, "Ask your vet"],
])("breakfast for %j is %s", (dog, text) => {
  expect(portionFor(aFile(dog), "breakfast", TODAY).portionText).toBe(text);
});

test("four meals split 30, 30, 30 and 10 per cent", () => {
  const puppy = aFile({ weeks: 10, dailyFood: grams(200) });
  const meals = ["breakfast", "lunch", "dinner", "fourth_meal"];
  expect(meals.map((meal) => portionFor(puppy, meal, TODAY).portionText)).toEqual([
    "About 60 g",
    "About 60 g",
    "About 60 g",
    "About 20 g",
  ]);
});

test.each([
  [{ weeks: 10 }, 14, "weight"],
  [{ weeks: 30 }, 30, "weight"],
  [{ weeks: 50 }, 30, "weight"],
  [{ weeks: 10, dailyFood: grams(200) }, 14, "amount"],
])("a puppy's figure, %j, lasts %d days and then asks for a new %s", (dog, days, needs) => {
  const needsAfter = (wait) => portionFor(aFile(dog), "dinner", plusDays(TODAY, wait)).needs;
  expect([needsAfter(days), needsAfter(days + 1)]).toEqual([undefined, needs]);
});

test("the latest-dated weight drives portions, whichever was entered last", () => {
  const file = aFile({ weightKg: 30 });
  const weigh = (value, date, time) =>
    logMeasurement(file.dog.id, { type: "weight", value, date }, actOn(TODAY, time));
  const logged = after(file, weigh(10, TODAY, "09:00"), weigh(20, "2027-02-01", "10:00"));
  expect(portionFor(logged, "dinner", TODAY).detail).toBe("of 571 kcal a day, over 2 meals");
});
