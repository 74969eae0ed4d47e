import { zodResolver } from "@hookform/resolvers/zod";
import { create, edit, NOTE_NAMES, NOTE_TYPES, remove, type Note } from "@wagday/core";
import { dayUpTo, RECORD_SCHEMAS } from "@wagday/core/schemas";
import { useState, type ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { Button } from "@/components/Button";
import { FormChoice, FormDateTime, FormText, FormToggle } from "@/components/FormFields";
import { Photo } from "@/components/Photo";
import { usePhoto } from "@/hooks/usePhoto";
import { actNow } from "@/lib/now";
import { pickFromGallery } from "@/lib/pick-photo";
import { useToday } from "@/stores/clock";
import { save, saveWithPhoto, type PhotoChoice } from "@/stores/saving";
import { EntrySheet } from "./EntrySheet";

interface Props {
  dogId: string;
  note?: Note;
  /** What a new note begins with. */
  start?: Partial<Pick<Note, "type" | "date">>;
  onClose: () => void;
}

export function NoteSheet({ dogId, note, start, onClose }: Props): ReactElement {
  const today = useToday();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(
      RECORD_SCHEMAS.note
        .pick({ type: true, text: true, ongoing: true })
        .extend({ date: dayUpTo(today) }),
    ),
    defaultValues: note ?? { type: "general", date: today, text: "", ongoing: true, ...start },
  });
  const isIllness = useWatch({ control, name: "type" }) === "illness";
  const saved = usePhoto("note", note, "full");
  const [choice, setChoice] = useState<PhotoChoice>();
  const photo = choice === undefined ? saved : choice;

  const submit = handleSubmit(async (values) => {
    const { newId, instant: createdAt } = actNow();
    const recordId = note?.id ?? newId();
    const fields = { ...values, ongoing: isIllness && values.ongoing };
    const changes = note
      ? edit("note", note, fields)
      : [create("note", dogId, recordId, { ...fields, createdAt, photoUri: null, by: null })];
    if (await saveWithPhoto(changes, { dogId, kind: "note", recordId }, choice)) onClose();
  });

  return (
    <EntrySheet
      title={note ? "Edit note" : "Add a note"}
      noun="note"
      isDirty={formState.isDirty || choice !== undefined}
      onSave={submit}
      onDelete={note && (() => save([remove("note", note)]))}
      onClose={onClose}
    >
      <FormChoice
        control={control}
        name="type"
        label="Kind of note"
        options={NOTE_TYPES}
        nameOf={(type) => NOTE_NAMES[type]}
      />
      <FormText control={control} name="text" label="What happened?" multiline />
      <FormDateTime control={control} name="date" mode="date" label="Date" />
      {isIllness && (
        <FormToggle
          control={control}
          name="ongoing"
          icon="progress-clock"
          label="Ongoing"
          detail="Switch this off when it is over."
        />
      )}
      {!!photo && <Photo source={photo} size="100%" label="The note’s photo" />}
      <Button
        label={photo ? "Remove photo" : "Add a photo"}
        icon="image-outline"
        variant="text"
        onPress={() =>
          photo ? setChoice(null) : void pickFromGallery().then((uri) => setChoice(uri ?? choice))
        }
      />
    </EntrySheet>
  );
}
