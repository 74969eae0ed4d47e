import { compareText } from "./days";
import type { DogFile, Owner } from "./records";

interface Deed {
  by: string | null;
}

/** Longest-standing first. The first is the dog's keeper. */
export const ownersInOrder = (owners: Owner[]): Owner[] =>
  [...owners].sort((a, b) => compareText(a.joinedAt, b.joinedAt) || compareText(a.id, b.id));

export const isShared = ({ owner }: Pick<DogFile, "owner">): boolean => owner.length > 1;

/** A dog that the server hasn't seen yet has no `owner` records, and is the caller's alone. */
export const isKeeper = ({ owner }: Pick<DogFile, "owner">, userId: string): boolean =>
  (ownersInOrder(owner)[0]?.userId ?? userId) === userId;

/** "you", a first name, or "someone" for a person who has since left. */
export function nameOfDoer(
  { owner }: Pick<DogFile, "owner">,
  userId: string,
  { by }: Deed,
): string {
  const doer = owner.find(({ id }) => id === by);
  return by === null || doer?.userId === userId ? "you" : doer?.name || "someone";
}

/** One person's undo never erases what another of the dog's people did. */
export const undoable = <D extends Deed>(
  { owner }: Pick<DogFile, "owner">,
  userId: string,
  deeds: D[],
): D[] =>
  deeds.filter(({ by }) => !owner.some((other) => other.id === by && other.userId !== userId));
