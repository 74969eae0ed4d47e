import { compareText } from "./days";
import type { DogFile, Owner } from "./records";

/** A dog with its people: all that it takes to do something for it, or to say who did. */
export type Household = Pick<DogFile, "dog" | "owner">;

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

/** A deed that the server hasn't seen yet was done on this phone. */
export const isDoneBy = (
  { owner }: Pick<DogFile, "owner">,
  userId: string,
  { by }: Deed,
): boolean => by === null || owner.some((each) => each.id === by && each.userId === userId);

/** "you", a first name, or "someone" for a person who has since left. */
export const nameOfDoer = (file: Pick<DogFile, "owner">, userId: string, deed: Deed): string =>
  isDoneBy(file, userId, deed)
    ? "you"
    : file.owner.find(({ id }) => id === deed.by)?.name || "someone";
