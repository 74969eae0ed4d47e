import fc from "fast-check";
import { DEEDS } from "./deeds";
import { FATES } from "./network";

const WEIGHTS = {
  sync: 56,
  deed: 52,
  upload: 12,
  generate: 10,
  catchUp: 8,
  deliverStraggler: 8,
  share: 6,
  setPhoto: 5,
  passTime: 4,
  addNoteWithPhoto: 3,
  scan: 3,
  setClock: 3,
  addDog: 3,
  unshare: 3,
  expireUploads: 3,
  revokeToken: 2,
  deleteScanAndSaveAgain: 2,
  reusePhoto: 3,
  removePhoto: 1,
  deleteDog: 1,
};

const weighted = (weights) =>
  fc.oneof(
    ...Object.entries(weights).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })),
  );

const step = fc.record(
  {
    does: weighted(WEIGHTS),
    phone: fc.nat(2),
    dog: fc.constantFrom(0, 0, 1, 2),
    deed: fc.constantFrom(...Object.keys(DEEDS), "editDog", "editDog", "tick", "tick", "remove"),
    fate: fc.constantFrom("arrives", "arrives", "replySlow", ...Object.keys(FATES)),
    n: fc.nat(999),
    /** The phone is killed after this many SQL statements, or else when the step ends. */
    diesAfter: fc.oneof(
      { arbitrary: fc.constant(null), weight: 12 },
      { arbitrary: fc.nat(5), weight: 1 },
      { arbitrary: fc.nat(25), weight: 1 },
    ),
  },
  { noNullPrototype: true },
);

const [catchUp, generate] = [{ does: "catchUp" }, { does: "generate" }];
const onNextPhone = ({ phone }, run) => run.map((each) => ({ ...each, phone: (phone + 1) % 3 }));
const duringSync = (...run) => [{ does: "sync", fate: "replySlow" }, ...run, { does: "sync" }];

/** Races that single steps would seldom line up. Each leaves its other choices to a random step. */
const RACES = [
  () => [{ does: "deed" }, ...duringSync({ does: "deed", deed: "remove" }, { does: "addDog" })],
  ({ n }) => {
    const editDog = { does: "deed", deed: "editDog" };
    return [editDog, ...duringSync({ ...editDog, n: n + 1 })];
  },
  (random) => [
    catchUp,
    ...onNextPhone(random, [
      catchUp,
      { does: "deed" },
      { does: "deed", deed: "changeTask" },
      catchUp,
    ]),
    { does: "deed" },
    generate,
  ],
  () => [
    { does: "setPhoto" },
    ...duringSync({ does: "upload", fate: "arrives" }),
    { does: "expireUploads" },
  ],
  () => [
    { does: "passTime", n: 3 },
    generate,
    { does: "deed", deed: "tickFirstDay" },
    { does: "sync", fate: "requestLost" },
    generate,
  ],
  ({ n }) => [{ does: "deed" }, { does: "sync", fate: "arrives", diesAfter: 3 + (n % 12) }],
];

const race = fc
  .tuple(step, fc.constantFrom(...RACES))
  .map(([random, build]) => build(random).map((each) => ({ ...random, diesAfter: null, ...each })));

const stepOrRace = fc.oneof({ arbitrary: step, weight: 14 }, { arbitrary: race, weight: 1 });

export const steps = fc
  .noBias(fc.array(stepOrRace, { maxLength: 120, size: "max" }))
  .map((history) => history.flat());
