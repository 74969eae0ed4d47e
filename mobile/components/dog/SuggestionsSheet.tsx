import {
  addCare,
  changeTask,
  PRONOUNS,
  suggestedCare,
  suggestedTasks,
  taskWriter,
  type Change,
  type DogFile,
} from "@wagday/core";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { StripedRow } from "@/components/StripedRow";
import { stripeOf } from "@/components/task/stripes";
import { Toggle } from "@/components/Toggle";
import { SPACE } from "@/constants/theme";
import { actNow } from "@/lib/now";
import { useToday } from "@/stores/clock";
import { askToRemind } from "@/stores/reminders";

interface Props {
  /** The dog as it will be once saved. */
  file: DogFile;
  isNew: boolean;
  picture: ReactElement;
  onConfirm: (choices: Change[]) => Promise<void>;
  onClose: () => void;
}

export function SuggestionsSheet({
  file,
  isNew,
  picture,
  onConfirm,
  onClose,
}: Props): ReactElement {
  const { dog } = file;
  const { him, his } = PRONOUNS[dog.sex];
  const today = useToday();
  const [switched, setSwitched] = useState<Record<string, boolean>>({});
  const tasks = suggestedTasks(file, today);
  // On an edit these start switched off: the owner may have turned them down before.
  const care = suggestedCare(file, today);
  const write = taskWriter(dog, today);

  const switchFor = (key: string, label: string, initial: boolean): ReactElement => (
    <Toggle
      label={label}
      value={switched[key] ?? initial}
      onChange={(on) => setSwitched({ ...switched, [key]: on })}
    />
  );

  async function confirm(): Promise<void> {
    const chosenCare = care.filter(({ details }) => switched[details.type] ?? isNew);
    await onConfirm([
      ...tasks
        .filter(({ id }) => id in switched)
        .flatMap((task) => changeTask(file, task, { enabled: switched[task.id] }, today)),
      ...chosenCare.map(({ details }) => addCare(dog.id, details, actNow())),
    ]);
    if (chosenCare.length > 0) await askToRemind();
  }

  return (
    <Sheet
      picture={picture}
      title={["Ideas for ", dog.name]}
      text={
        tasks.length > 0
          ? `These often help dogs like ${him}.\nYou have the final say.`
          : `We’ll build ${his} day from ${his} age, size, coat and energy. You have the final say.`
      }
      closeLabel="Back to details"
      onClose={onClose}
      actions={<Button label={`${isNew ? "Build" : "Update"} ${his} routine`} onPress={confirm} />}
    >
      <View style={styles.ideas}>
        {tasks.map((task) => {
          const { title, reason } = write(task);
          return (
            <StripedRow key={task.id} stripe={stripeOf(task)} title={title} detail={reason}>
              {switchFor(task.id, title, task.enabled)}
            </StripedRow>
          );
        })}
        {care.map(({ details: { type, title }, why }) => (
          <StripedRow
            key={type}
            stripe="action"
            title={title}
            chip={{ text: "Calendar", tone: "info" }}
            detail={why}
          >
            {switchFor(type, title, isNew)}
          </StripedRow>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  ideas: { gap: SPACE.rows },
});
