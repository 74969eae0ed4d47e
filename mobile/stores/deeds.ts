import {
  capitalise,
  isDoneBy,
  nameOfDoer,
  remove,
  takeBack,
  type Change,
  type Household,
  type Kind,
} from "@wagday/core";
import { describeDeeds, type Deed } from "@/lib/deeds";
import { showNote, type ShortNote } from "@/lib/notes";
import { useClock } from "./clock";
import { useRecords } from "./records";
import { AFTER_PAINT_MS, save } from "./saving";

const myId = (): string => useRecords.getState().user.id;

/** Saves something that the owner did, then shows a note that can take it back. */
export async function saveDeed(changes: Change[], note: ShortNote): Promise<boolean> {
  const saved = await save(changes);
  if (saved)
    setTimeout(showNote, AFTER_PAINT_MS, { ...note, onUndo: () => save(takeBack(changes)) });
  return saved;
}

export const myDeeds = <D extends Deed>(file: Household, deeds: D[]): D[] =>
  deeds.filter((deed) => isDoneBy(file, myId(), deed));

/** Takes back the owner's own among `deeds`, or says whose they are. */
export async function undoDeeds(file: Household, kinds: Kind[], deeds: Deed[]): Promise<void> {
  const mine = myDeeds(file, deeds);
  if (mine.length > 0) await save(mine.flatMap((deed) => kinds.map((kind) => remove(kind, deed))));
  else if (deeds[0]) {
    const name = capitalise(nameOfDoer(file, myId(), deeds[0]));
    showNote({ title: `${name} did this one.`, text: "Only they can take it back." });
  }
}

export const creditLine = (verb: string, deeds: Deed[], file: Household): string =>
  describeDeeds(verb, deeds, file, myId(), useClock.getState().timeZone);
