import { daysBetween, type Day } from "../days";
import type { Dog } from "../records";
import { fillIn, PRONOUNS } from "../words";
import { dayAtWeeks, puppyWeeks, seniorFrom } from "./age";

/** A day on which age alone changes the routine. */
export interface Milestone {
  key: string;
  date: Day;
  /** Completes "On 6 May…". */
  ahead: string;
  /** Said on Today once the day has come. */
  arrived: string;
}

const NEWS_DAYS = 14;

function milestonesOf(dog: Dog): Milestone[] {
  const words = { ...PRONOUNS[dog.sex], name: dog.name };
  const milestone = (key: string, date: Day, ahead: string, arrived: string): Milestone => ({
    key,
    date,
    ahead: fillIn(ahead, words),
    arrived: fillIn(arrived, words),
  });
  return [
    milestone(
      "outings",
      dayAtWeeks(dog, 8),
      "{he} turns 8 weeks and can begin short, protected outings.",
      "{name} has reached 8 weeks, so short, protected outings have joined {his} day.",
    ),
    milestone(
      "three-meals",
      dayAtWeeks(dog, 16),
      "{he} turns 16 weeks and moves to three meals a day.",
      "{name} has reached 16 weeks. Three meals are enough now, so the small fourth one has gone.",
    ),
    milestone(
      "walks",
      dayAtWeeks(dog, 18),
      "{he} turns 18 weeks, and outings become short walks if your vet agrees.",
      "{name} has reached 18 weeks. If your vet agrees, {his} outings can now be short walks.",
    ),
    milestone(
      "two-meals",
      dayAtWeeks(dog, 26),
      "{he} turns 26 weeks and moves to two meals a day.",
      "{name} has reached 26 weeks and outgrown lunch. Breakfast and dinner share {his} food now.",
    ),
    milestone(
      "adult",
      dayAtWeeks(dog, puppyWeeks(dog)),
      "{he} counts as fully grown, with adult walks and portions.",
      "{name} is all grown up. {His} walks and portions are an adult’s from here.",
    ),
    milestone(
      "senior",
      seniorFrom(dog),
      "{he} becomes a senior, with gentler walks and a weekly comfort check.",
      "{name} has reached {his} senior years. Walks are gentler now, with a weekly comfort check.",
    ),
  ];
}

export const nextMilestone = (dog: Dog, today: Day): Milestone | undefined =>
  milestonesOf(dog).find(({ date }) => date > today);

/** The latest change that growing up made to a routine the owner already had. */
export const recentMilestone = (dog: Dog, today: Day): Milestone | undefined =>
  milestonesOf(dog).findLast(
    ({ date }) => date > dog.addedOn && date <= today && daysBetween(date, today) <= NEWS_DAYS,
  );
