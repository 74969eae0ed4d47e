import {
  changeTask,
  PRONOUNS,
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
import { useToday } from "@/stores/clock";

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
  const write = taskWriter(dog, today);

  const switchFor = (key: string, label: string, initial: boolean): ReactElement => (
    <Toggle
      label={label}
      value={switched[key] ?? initial}
      onChange={(on) => setSwitched({ ...switched, [key]: on })}
    />
  );
  const choices = (): Change[] =>
    tasks
      .filter(({ id }) => id in switched)
      .flatMap((task) => changeTask(file, task, { enabled: switched[task.id] }, today));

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
      actions={
        <Button
          label={`${isNew ? "Build" : "Update"} ${his} routine`}
          onPress={() => onConfirm(choices())}
        />
      }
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
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  ideas: { gap: SPACE.rows },
});
