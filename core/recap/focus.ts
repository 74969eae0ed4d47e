import { isTreatment } from "../care/types";
import { compareText, daysBetween, type Day } from "../days";
import { USUAL_BREATHS_MAX } from "../dog/measurements";
import { nextMilestone } from "../dog/milestones";
import type { CareItem, Dog, DogFile } from "../records";
import { tasksOn } from "../routine/tasks";
import type { TaskCategory } from "../routine/templates";
import { categoryOf, shortTitle, taskWriter } from "../routine/wording";
import { fillIn, PRONOUNS } from "../words";
import type { Effort } from "./effort";

const MOST_IDEAS = 3;
const ROOM_TO_GROW = 0.7;

const TASK_IDEAS: Record<TaskCategory, string> = {
  meal: "Ticking it as {name}’s bowl goes down makes it second nature.",
  walk: "On a busy day, five minutes of sniffing still counts for {name}.",
  care: "Try it straight after something {name} loves, with a treat to finish.",
  health: "It takes a minute while {name} is already curled up beside you.",
};

const idea = (dog: Dog, heading: string, sentence: string): string =>
  `${heading.replace(/\s+/g, " ")}\n${fillIn(sentence, { ...PRONOUNS[dog.sex], name: dog.name })}`;

/** Even a quiet month mentions a treatment that is waiting. */
export function freshStartIdeas(dog: Dog, overdue: CareItem[]): string[] {
  const treatments = overdue.filter(({ type }) => isTreatment(type)).slice(0, MOST_IDEAS - 1);
  return [
    ...treatments.map((item) => careIdea(dog, item)),
    idea(dog, "Begin with one small thing", "A single tick for {name} makes a start."),
  ];
}

function careIdea(dog: Dog, item: CareItem): string {
  if (item.type === "nail_trim")
    return idea(dog, "Make paws a game", "A treat per paw makes {name}’s trims easier.");
  const sentence = isTreatment(item.type)
    ? "The label or your vet can say how best to pick it up again for {name}."
    : "Choosing a day that suits you and {name} is half the job.";
  return idea(dog, `A moment for “${item.title}”`, sentence);
}

function taskIdeas(file: DogFile, efforts: Effort[], lastDay: Day): string[] {
  const write = taskWriter(file.dog, lastDay);
  return tasksOn(file, lastDay)
    .flatMap((task) => {
      const effort = efforts.find(({ taskId }) => taskId === task.id);
      return task.enabled && effort?.expected ? { task, rate: effort.done / effort.expected } : [];
    })
    .filter(({ rate }) => rate < ROOM_TO_GROW)
    .sort((a, b) => a.rate - b.rate)
    .filter(
      ({ task }, index, all) =>
        all.findIndex((other) => categoryOf(other.task) === categoryOf(task)) === index,
    )
    .map(({ task }) =>
      idea(
        file.dog,
        `Make room for “${shortTitle({ ...task, ...write(task) })}”`,
        TASK_IDEAS[categoryOf(task)],
      ),
    );
}

/** One to three ideas from this dog's month, what matters most first. None of them blames. */
export function focusIdeas(
  file: DogFile,
  days: Day[],
  efforts: Effort[],
  overdue: CareItem[],
): string[] {
  const { dog } = file;
  const lastDay = days.at(-1)!;
  const ideas: string[] = [];
  if (
    file.measurement.some(
      ({ type, value, date }) =>
        type === "breaths" && value > USUAL_BREATHS_MAX && days.includes(date),
    )
  ) {
    ideas.push(
      idea(
        dog,
        "Share the breath counts",
        "One of {name}’s was above 30, which is one to mention to your vet.",
      ),
    );
  }
  const flagged = file.scan.find(
    ({ date, result }) => days.includes(date) && result?.urgency && result.urgency !== "monitor",
  );
  if (flagged) {
    ideas.push(
      idea(
        dog,
        `Follow up on the ${flagged.area} scan`,
        "It pointed to a vet. If they haven’t seen {name} yet, give them a call.",
      ),
    );
  }
  const [waiting] = [...overdue].sort(
    (a, b) => Number(isTreatment(b.type)) - Number(isTreatment(a.type)) || compareText(a.id, b.id),
  );
  if (waiting) ideas.push(careIdea(dog, waiting));
  ideas.push(...taskIdeas(file, efforts, lastDay).slice(0, 2));

  const milestone = nextMilestone(dog, lastDay);
  if (milestone && daysBetween(lastDay, milestone.date) <= 31)
    ideas.push(idea(dog, "A change is coming", `Soon ${milestone.ahead}`));
  if (ideas.length === 0)
    ideas.push(
      idea(
        dog,
        "Keep the rhythm you have",
        "It suits {name}. For a treat, try somewhere new to sniff.",
      ),
    );
  return ideas.slice(0, MOST_IDEAS);
}
