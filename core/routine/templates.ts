import { findBreed } from "../breeds";
import cautions from "../data/task-cautions.json";
import templates from "../data/task-templates.json";
import type { Day } from "../days";
import { ageInWeeks, lifeStage, type LifeStage } from "../dog/age";
import type { Dog } from "../records";
import type { Coat, Energy, Measure, Size, Slot, TaskSource, Trait } from "../vocabulary";

/** All that are given must hold. Ages are inclusive. */
interface Conditions {
  ageMinWeeks?: number;
  ageMaxWeeks?: number;
  stages?: LifeStage[];
  sizes?: Size[];
  coats?: Coat[];
  energy?: Energy[];
  flags?: Trait[];
  traits?: Trait[];
  unlessFlags?: Trait[];
  /** One of the dog's breeds lists this template in its `suggestedTaskKeys`. */
  breedSuggests?: boolean;
}

export type TaskCategory = "meal" | "walk" | "care" | "health";

export interface TaskTemplate {
  key: string;
  category: TaskCategory;
  slot: Slot;
  conditions: Conditions;
  frequency: "daily" | "weekly";
  /** For cadences between daily and weekly. */
  everyDays?: number;
  measure?: Measure;
  title: string;
  reason: string;
  steps: string[];
  /**
   * The first that fits overrides the above. Sharing one key is what keeps the owner's choices
   * as the dog changes: a hidden puppy outing does not come back as a walk.
   */
  variants?: (Partial<TaskTemplate> & { conditions: Conditions })[];
}

export const TASK_TEMPLATES = templates as TaskTemplate[];
const CAUTIONS = cautions as { keys: string[]; conditions: Conditions; text: string }[];

export type Profile = Pick<Dog, "birthDate" | "size" | "coat" | "energy" | "traits" | "breedIds">;

function conditionsTest(dog: Profile, day: Day): (conditions: Conditions, key: string) => boolean {
  const weeks = ageInWeeks(dog, day);
  const stage = lifeStage(dog, day);
  const breedKeys = dog.breedIds.flatMap((id) => findBreed(id)?.suggestedTaskKeys ?? []);
  // Breed flags only pre-fill the trait chips. What the owner saved is what counts.
  const has = (trait: Trait): boolean => dog.traits.includes(trait);
  const allows = <T>(list: T[] | undefined, value: T): boolean => !list || list.includes(value);
  return (conditions, key) =>
    weeks >= (conditions.ageMinWeeks ?? 0) &&
    weeks <= (conditions.ageMaxWeeks ?? Infinity) &&
    allows(conditions.stages, stage) &&
    allows(conditions.sizes, dog.size) &&
    allows(conditions.coats, dog.coat) &&
    allows(conditions.energy, dog.energy) &&
    (conditions.flags ?? []).every(has) &&
    (conditions.traits ?? []).every(has) &&
    !conditions.unlessFlags?.some(has) &&
    (!conditions.breedSuggests || breedKeys.includes(key));
}

/** The templates that fit the dog on `day`, each in the variant that suits it. */
export function fittingTemplates(dog: Profile, day: Day): TaskTemplate[] {
  const holds = conditionsTest(dog, day);
  return TASK_TEMPLATES.filter(({ conditions, key }) => holds(conditions, key)).map((template) => ({
    ...template,
    ...template.variants?.find(({ conditions }) => holds(conditions, template.key)),
    conditions: template.conditions,
  }));
}

export function fittingCautions(dog: Profile, key: string, day: Day): string[] {
  const holds = conditionsTest(dog, day);
  return CAUTIONS.filter(
    ({ keys, conditions }) => keys.includes(key) && holds(conditions, key),
  ).map(({ text }) => text);
}

export const repeatOf = (template: TaskTemplate): number =>
  template.everyDays ?? (template.frequency === "weekly" ? 7 : 1);

export function sourceOf({ conditions }: TaskTemplate): TaskSource {
  return conditions.flags || conditions.traits || conditions.breedSuggests ? "breed" : "rule";
}
