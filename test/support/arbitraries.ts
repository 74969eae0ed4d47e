import { BREEDS, COATS, ENERGIES, plusDays, SEXES, SIZES, TRAITS, twoDigits } from "@wagday/core";
import fc from "fast-check";

export const anyDay = fc.integer({ min: 0, max: 1500 }).map((days) => plusDays("2026-01-01", days));

export const anyTime = fc
  .tuple(fc.nat(23), fc.nat(59))
  .map((parts) => parts.map(twoDigits).join(":"));

export const anyZone = fc.constantFrom(
  "UTC",
  "America/New_York",
  "America/Los_Angeles",
  "America/Santiago",
  "Europe/Berlin",
  "Asia/Kathmandu",
  "Australia/Lord_Howe",
  "Pacific/Auckland",
  "Pacific/Kiritimati",
);

/** Days on which the clocks change somewhere in `anyZone`. */
export const anyClockChange = fc.constantFrom(
  "2027-03-14",
  "2027-03-28",
  "2027-04-04",
  "2027-09-05",
  "2027-09-26",
  "2027-10-03",
  "2027-10-31",
  "2027-11-07",
);

export const anyDog = fc.record({
  weeks: fc.oneof(fc.nat(90), fc.nat(900)),
  sex: fc.constantFrom(...SEXES),
  size: fc.constantFrom(...SIZES),
  coat: fc.constantFrom(...COATS),
  energy: fc.constantFrom(...ENERGIES),
  traits: fc.subarray([...TRAITS]),
  breedIds: fc.subarray(
    BREEDS.map(({ id }) => id),
    { maxLength: 2 },
  ),
});
