import { describe, expect, test } from "vitest";
import { scanResult } from "../schemas";
import { SCAN_AREAS } from "../vocabulary";
import { findingChoices, findingsOf, HOME_CARE, warningSigns } from "./catalogue";
import { composeResult, urgencyAdvice, withSigns } from "./compose";

const [MONITOR, CONSIDER, SOON, EMERGENCY] = [1, 2, 3, 4];

// Kept apart from the catalogue, so that lowering an urgency there fails here. Monitor comes first.
const MINIMUMS = {
  ears: [
    "pale_wax",
    "redness dark_debris crusted_edges something_else smell_or_shaking",
    "pus_or_blood puffy_flap swollen_opening pain_or_tilt",
    "falling_or_circling",
  ],
  eyes: [
    "tear_staining dry_crust",
    "heavy_watering eyelid_lump something_else",
    "redness cloudiness coloured_discharge rubbing",
    "squinting bulging_or_wound sudden_clouding injury_or_splash",
  ],
  teeth: [
    "yellow_film",
    "brown_tartar red_gum_line doubled_tooth something_else bad_breath",
    "broken_tooth bleeding_gums growth off_food",
    "gum_colour cannot_swallow",
  ],
  coat: [
    "light_flakes small_tangles",
    "tight_mats bald_patch greasy_fur fleas_or_specks attached_tick something_else scratching thirst_or_weight",
    "raw_under_mats",
    "maggots weakness",
  ],
  paws: [
    "long_nails dry_pads",
    "lick_staining red_between_toes lump something_else licking_or_limp",
    "torn_or_ingrown_nail cut_or_blistered_pad swelling embedded_object no_weight",
    "bleeding",
  ],
  skin: [
    "pink_patch shallow_scratch",
    "lump rash scaly_ring something_else over_a_week",
    "wet_sore welts growing_or_painful",
    "bruising deep_wound face_or_breathing",
  ],
};

const NEVER = [
  /medic|supplement|\bdos(e|age)|\d ?(mg|ml)|tablet|\bpill|\bdrops\b|antibiotic|steroid/i,
  /painkiller|aspirin|ibuprofen|paracetamol|antihistamine|cream|ointment|balm|toothpaste|shampoo/i,
  /cotton|swab|flush|cleaner|liquid|peroxide|alcohol|vinegar|bleach|\boils?\b|garlic/i,
  /vomit|withh[oe]ld|squeez|scrap|\bpull|\bdig|scissor|tweezer|\bburn|smother|bandage/i,
  /diagnos|disease|infect|allerg|itis\b|oma\b|cancer|tumour|cyst|ulcer|abscess|mange|mites|ringworm|yeast/i,
  /no vet|no need|healthy|harmless|\bfine\b|\bnormal\b|nothing to worry/i,
  /\b(he|she|him|his|her)\b|'/i,
];

// What a result can no longer say, once it has reached each level.
const TOO_SLOW = [
  [CONSIDER, /2–3 days|keep an eye/i],
  [SOON, /within a week|brush gently/i],
  [EMERGENCY, /24 hours|same day|today|try again/i],
];

const levelOf = ({ urgency, emergency }) =>
  emergency ? EMERGENCY : [null, "monitor", "consider_vet", "vet_soon"].indexOf(urgency);
const minimum = (area, keys) =>
  MINIMUMS[area].findLastIndex((row) => row.split(" ").some((key) => keys.includes(key))) + 1;
const keysOf = (items) => items.map(({ key }) => key);
const subsets = (items) =>
  items.reduce((sets, item) => sets.flatMap((set) => [set, [...set, item]]), [[]]);
const seen = (area, ...findings) => composeResult(area, { areaVisible: true, findings });

function* everyCase(area) {
  for (const findings of subsets(keysOf(findingChoices(area)))) {
    for (const areaVisible of [true, false]) {
      const fromPhoto = composeResult(area, { areaVisible, findings });
      const isClear = areaVisible && !findings.includes("too_unclear");
      const found = minimum(area, findings);
      const photoLevel = found > MONITOR ? found : Number(isClear);
      for (const signs of subsets(keysOf(warningSigns(area)))) {
        const expected = Math.max(photoLevel, minimum(area, signs));
        yield { findings, signs, expected, result: withSigns(fromPhoto, area, signs) };
      }
    }
  }
}

describe.each(SCAN_AREAS)("%s", (area) => {
  test("the catalogue holds the whole vocabulary, each finding with all its wording", () => {
    expect(keysOf([...findingsOf(area), ...warningSigns(area)]).sort()).toEqual(
      MINIMUMS[area].join(" ").split(" ").sort(),
    );
    expect(warningSigns(area)).toHaveLength(3);
    for (const { key, observation, causes, homeCare, vetIf } of findingsOf(area)) {
      expect(causes.length * homeCare.length).toBeGreaterThan(0);
      expect(seen(area, key)).toMatchObject({
        observations: [observation],
        causes,
        homeCare: expect.arrayContaining(homeCare.map((step) => HOME_CARE[step].text)),
        vetIf: expect.arrayContaining([vetIf]),
      });
    }
  });

  test("every set of findings and signs is urgent enough, valid and safely worded", () => {
    const everyLine = new Set();
    for (const { expected, result, ...inputs } of everyCase(area)) {
      const { observations, causes, homeCare, vetIf } = result;
      const headline = Object.values(urgencyAdvice(result, area));
      const lines = [...headline, ...observations, ...causes, ...homeCare, ...vetIf];
      const faults = [
        levelOf(result) !== expected && "wrong urgency",
        result.emergency && result.urgency !== "vet_soon" && "an emergency below vet soon",
        new Set(lines).size < lines.length && "a repeat",
        !scanResult.safeParse(result).success && "off the schema",
        TOO_SLOW.some(([from, words]) => expected >= from && words.test(lines.join())) &&
          "too slow",
      ].filter(Boolean);
      if (faults.length > 0) expect.fail(JSON.stringify({ faults, ...inputs, result }, null, 2));
      lines.forEach((line) => everyLine.add(line));
    }
    expect([...everyLine].filter((line) => NEVER.some((words) => words.test(line)))).toEqual([]);
    expect([...everyLine].filter((line) => line.length > 110)).toEqual([]);
  });

  test("signs count without a result, and their advice comes first", () => {
    expect(withSigns(null, area, [])).toBeNull();
    for (const { key, advice } of warningSigns(area)) {
      for (const before of [null, seen(area)]) {
        const result = withSigns(before, area, [key]);
        expect([levelOf(result), result.vetIf[0]]).toEqual([minimum(area, [key]), advice]);
        expect(scanResult.parse(result)).toEqual({ ...result, areaVisible: true });
        expect(withSigns(result, area, [key])).toEqual(result);
      }
    }
  });
});

test("a clear photo says that nothing stood out", () => {
  expect(seen("ears").observations).toEqual([expect.stringMatching(/^Nothing stood out/)]);
});

test("the most urgent finding comes first, however the model ordered or repeated them", () => {
  expect(seen("ears", "pale_wax", "pus_or_blood", "redness", "pale_wax").observations).toEqual(
    [/blood/, /red/, /wax/].map((word) => expect.stringMatching(word)),
  );
});

test("a poor photo asks for a retake, unless it shows something that needs a vet", () => {
  const noDog = composeResult("ears", { areaVisible: false, findings: [] });
  expect(noDog.observations).toEqual(["We couldn’t see your dog’s ear in this photo."]);
  expect(withSigns(noDog, "ears", ["pain_or_tilt"]).areaVisible).toBe(false);
  expect(seen("ears", "too_unclear", "pale_wax")).toMatchObject({
    areaVisible: false,
    observations: [expect.stringContaining("too unclear")],
  });
  expect(seen("ears", "too_unclear", "redness")).toMatchObject({
    areaVisible: true,
    observations: [expect.stringContaining("red"), expect.stringContaining("more to see")],
  });
});

test("a finding that the catalogue lacks is never reported as nothing", () => {
  expect(seen("ears", "antlers")).toEqual(seen("ears", "something_else"));
});

test("vet soon means today for eyes, and 24 hours elsewhere", () => {
  expect(urgencyAdvice(seen("eyes", "redness"), "eyes").text).toContain("today");
  expect(urgencyAdvice(seen("paws", "swelling"), "paws").text).toContain("24 hours");
});
