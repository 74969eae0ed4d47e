import {
  capitalise,
  isKeeper,
  isShared,
  ownersInOrder,
  PRONOUNS,
  remove,
  type DogFile,
} from "@wagday/core";
import type { ReactElement } from "react";
import { RemoveButton } from "@/components/ConfirmSheet";
import { Text } from "@/components/Text";
import { useUser } from "@/stores/records";
import { save } from "@/stores/saving";
import { DogAvatar } from "./DogAvatar";

export function DeleteDogButton({
  file,
  onDeleted,
}: {
  file: DogFile;
  onDeleted: () => void;
}): ReactElement {
  const { dog } = file;
  if (!isKeeper(file, useUser().id)) {
    return (
      <Text variant="secondary" color="textSoft" centered>
        Only {ownersInOrder(file.owner)[0]?.name || "the first owner"} can delete {dog.name}. You
        can leave in Settings, under Household.
      </Text>
    );
  }
  return (
    <RemoveButton
      label="Delete dog"
      picture={<DogAvatar dog={dog} size={72} />}
      title={`Delete ${dog.name}’s profile?`}
      text={`${capitalise(PRONOUNS[dog.sex].his)} tasks, logs, scans and reminders will be removed${isShared(file) ? " for everyone in your household" : ""}. This can’t be undone.`}
      confirmLabel="Delete profile"
      onConfirm={async () => (await save([remove("dog", dog)])) && onDeleted()}
    />
  );
}
