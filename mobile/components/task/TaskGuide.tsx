import {
  capitalise,
  cautionsFor,
  describeRepeat,
  type Day,
  type Dog,
  type PlannedTask,
} from "@wagday/core";
import type { ReactElement } from "react";
import { Card } from "@/components/Card";
import { Disc, Row } from "@/components/Layout";
import { Notice } from "@/components/Notice";
import { Text } from "@/components/Text";

/** Why the task matters for this dog, how to do it, and what to be careful of. */
export const TaskGuide = ({
  dog,
  task,
  day,
}: {
  dog: Dog;
  task: PlannedTask;
  day: Day;
}): ReactElement => (
  <>
    <Card
      icon="heart-outline"
      label="Why it matters"
      aside={capitalise(describeRepeat(task.everyDays))}
    >
      <Text variant="cardBody">{task.reason}</Text>
    </Card>
    {task.steps.length > 0 && (
      <Card icon="format-list-checks" label="How to do it">
        {task.steps.map((step, index) => (
          <Row key={step} gap={10}>
            <Disc size={22} color="tint">
              <Text variant="chip" color="accent">
                {index + 1}
              </Text>
            </Disc>
            <Text variant="cardBody" fill>
              {step}
            </Text>
          </Row>
        ))}
      </Card>
    )}
    {cautionsFor(dog, task, day).map((caution) => (
      <Notice key={caution}>{caution}</Notice>
    ))}
  </>
);
