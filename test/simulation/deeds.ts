import * as core from "@wagday/core";
import { TRIM } from "../support/care";
import { DOG_DETAILS } from "../support/dogs";

export const pick = (list, n) => list[n % list.length];

const withOne = (list, n, build) => (list.length > 0 ? build(pick(list, n)) : []);
const recentDay = (act, n) => core.plusDays(act.day, -(n % 4));
const timeOf = (n) => `${10 + (n % 12)}:${10 + (n % 50)}`;
// Only the first few, so that phones often choose the same one.
const withTask = ({ file, act, n }, build) =>
  withOne(core.tasksOn(file, act.day).slice(0, 3), n, build);

const REMOVABLE = [
  "completion",
  "skip",
  "measurement",
  "careLog",
  "medicine",
  "dose",
  "note",
  "scan",
];

export const addDog = ({ act, n }) =>
  core.addDog(core.newDog(act.newId(), { ...DOG_DETAILS, name: `Dog ${n}` }, act.day), act);

export const addNote = ({ file, act, n }) =>
  core.create("note", file.dog.id, act.newId(), {
    type: "general",
    text: `Note ${n}: it’s "fine" 🐕`,
    date: act.day,
    ongoing: false,
    photoUri: null,
    createdAt: act.instant,
    by: null,
  });

export const addScan = ({ file, act }) =>
  core.create("scan", file.dog.id, act.newId(), {
    area: "ears",
    status: "done",
    result: core.composeResult("ears", { areaVisible: true, findings: [] }),
    photoUri: null,
    createdAt: act.instant,
    date: act.day,
  });

/** What an owner can do to the dog in `file`, as changes. `n` makes every further choice. */
export const DEEDS = {
  // A form hands over all of its fields, touched or not.
  editDog({ file: { dog }, act, n }) {
    const { name, energy, vetName } = dog;
    const touched = [
      { name: `Dog ${n}` },
      { vetName: `Vet ${n}` },
      { energy: pick(core.ENERGIES, n) },
      { weightKg: 5 + n / 70 },
    ];
    return core.editDog(dog, { name, energy, vetName, ...pick(touched, n) }, act);
  },
  editSettings: ({ user, n }) =>
    core.editSettings(
      user.id,
      pick([{ name: `Alex ${n}` }, { eveningNudge: timeOf(n) }, { quietHoursStart: timeOf(n) }], n),
    ),

  tick: (scene) =>
    withTask(scene, (task) => core.tickTask(task, recentDay(scene.act, scene.n), scene.act)),
  tickFirstDay: (scene) =>
    withTask(scene, (task) => core.tickTask(task, scene.file.dog.addedOn, scene.act)),
  skip: (scene) => withTask(scene, (task) => core.skipTask(task, scene.act.day, scene.act)),
  changeTask: ({ file, act, n }) =>
    withTask({ file, act, n }, (task) => {
      const wanted = n % 2 ? { enabled: !task.enabled } : { slot: pick(core.SLOTS, n >> 2) };
      return core.changeTask(file, task, wanted, act.day);
    }),
  addTask: ({ file, act, n }) =>
    core.addOwnTask(
      file.dog.id,
      { title: `Task ${n}`, reason: null, slot: "midday", everyDays: 1 },
      act,
    ),
  earnBadge: ({ file, act }) =>
    core.create("badge", file.dog.id, `3@${act.day}`, { days: 3, date: act.day }),
  measure: ({ file, act, n }) =>
    core.logMeasurement(file.dog.id, { type: "breaths", date: act.day, value: 15 + (n % 20) }, act),

  addCare: ({ file, act, n }) =>
    core.addCare(file.dog.id, { ...TRIM, nextDue: core.plusDays(act.day, n % 5) }, act),
  editCare: ({ file, act, n }) =>
    withOne(core.currentCare(file), n, (status) =>
      core.editCare(status, { ...TRIM, nextDue: core.plusDays(act.day, n % 9) }, act.day),
    ),
  logCare: ({ file, act, n }) =>
    withOne(file.careItem, n, (item) => core.logCare(item, recentDay(act, n), act)),
  endCare: ({ file, act, n }) =>
    withOne(core.currentCare(file), n, ({ item }) => core.endCare(item, act.day)),

  addMedicine({ file, act, n }) {
    const words = { name: `Tablet ${n}`, instructions: "", purpose: "" };
    const course = { times: [timeOf(n)], everyDays: 7, startsOn: act.day, endsOn: null };
    return core.addMedicine(file.dog.id, { ...words, ...course }, act);
  },
  editMedicine: ({ file, act, n }) =>
    withOne(file.medicine, n, (medicine) =>
      core.editMedicine(medicine, n % 3 ? { times: [timeOf(n)] } : { endsOn: act.day }, act.day),
    ),
  logDose: ({ file, act, n }) =>
    withOne(file.medicine, n, (medicine) =>
      core.logDose({ medicine, date: act.day, time: medicine.times[0] }, "given", act),
    ),
  saveVaccine({ file, act, n }) {
    const details = { name: `Jab ${n}`, date: act.day, nextDue: core.plusDays(act.day, 21) };
    return core.saveVaccine(file, details, act, pick([undefined, ...file.vaccine], n));
  },
  removeVaccine: ({ file, act, n }) =>
    withOne(file.vaccine, n, (vaccine) => core.removeVaccine(file, vaccine, act.day)),
  addNote,
  editNote: ({ file, n }) =>
    withOne(file.note, n, (note) => core.edit("note", note, { type: note.type, text: `Now ${n}` })),

  remove({ file, n }) {
    const kinds = REMOVABLE.filter((kind) => file[kind].length > 0);
    return withOne(kinds, n, (kind) => core.remove(kind, pick(file[kind], n >> 3)));
  },
  editInvalidly: ({ file }) => core.edit("dog", file.dog, { name: "" }),
  createInvalidly: ({ file, act }) =>
    core.saveVaccine(file, { name: "", date: act.day, nextDue: null }, act),
};
