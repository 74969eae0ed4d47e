import { zodResolver } from "@hookform/resolvers/zod";
import { StackActions, useNavigation, type StaticScreenProps } from "@react-navigation/native";
import {
  addDog,
  changedFields,
  editDog,
  emptyFile,
  looksLikeOtherUnit,
  newDog,
  rebuildRoutine,
  type Change,
  type DogDetails,
  type DogFile,
} from "@wagday/core";
import { useState, type ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { Button } from "@/components/Button";
import { DeleteDogButton } from "@/components/dog/DeleteDogButton";
import { DogAvatar } from "@/components/dog/DogAvatar";
import { DogFields } from "@/components/dog/DogFields";
import { DogPhotoButton } from "@/components/dog/DogPhotoButton";
import { SuggestionsSheet } from "@/components/dog/SuggestionsSheet";
import { FieldMessage } from "@/components/Field";
import { FormText } from "@/components/FormFields";
import { Gone } from "@/components/Gone";
import { Row, Share } from "@/components/Layout";
import { LeaveGuard } from "@/components/LeaveGuard";
import { unitQuestion } from "@/components/measure/unit-question";
import { Screen, TitleBar } from "@/components/Screen";
import { Sheet } from "@/components/Sheet";
import { useDog } from "@/hooks/useDog";
import { useUnlocked } from "@/hooks/useUnlocked";
import { dogForm, type DogFormValues } from "@/lib/forms/dog-form";
import { actNow, newId } from "@/lib/now";
import { useToday } from "@/stores/clock";
import { selectDog } from "@/stores/preferences";
import { useUser } from "@/stores/records";
import { saveWithPhoto, type PhotoChoice } from "@/stores/saving";

/** Adds a dog, or edits the one named. Nothing is saved until its suggestions are confirmed. */
export function DogFormScreen({ route }: StaticScreenProps<{ dogId?: string }>): ReactElement {
  const navigation = useNavigation();
  const unlocked = useUnlocked();
  const today = useToday();
  const { units } = useUser();
  const file = useDog(route.params.dogId);
  const [dogId] = useState(() => route.params.dogId ?? newId());
  const [{ schema, defaults, before, readBirth }] = useState(() => dogForm(file, today, units));
  const form = useForm<DogFormValues, unknown, DogDetails>({
    resolver: zodResolver(schema),
    defaultValues: defaults,
  });
  const { control, formState } = form;
  const name = useWatch({ control, name: "name" }).trim();
  const [photo, setPhoto] = useState<PhotoChoice>();
  const [details, setDetails] = useState<DogDetails | null>(null);
  const [doubted, setDoubted] = useState<DogDetails | null>(null);
  if (before && !file) return <Gone />;

  const openToday = (): void =>
    navigation.dispatch(StackActions.popTo("Tabs", { screen: "Today" }));
  // Only what the owner changed, so that another phone's edit meanwhile is left alone.
  const edits = before && details ? changedFields(before, details) : {};
  const preview =
    details &&
    (file ? { ...file, dog: { ...file.dog, ...edits } } : emptyFile(newDog(dogId, details, today)));

  function review(values: DogDetails): void {
    if (before && looksLikeOtherUnit(values.weightKg, before.weightKg)) setDoubted(values);
    else setDetails(values);
  }

  async function confirm(next: DogFile, choices: Change[]): Promise<void> {
    const dogChanges = file ? editDog(file.dog, edits, actNow()) : addDog(next.dog, actNow());
    const changes = [...dogChanges, ...rebuildRoutine(next, today), ...choices];
    if (!(await saveWithPhoto(changes, { dogId, kind: "dog", recordId: dogId }, photo))) return;
    setDetails(null);
    selectDog(dogId);
    openToday();
  }

  const footer = (
    <>
      {Object.keys(formState.errors).length > 0 && (
        <FieldMessage error="A detail above needs another look." />
      )}
      <Button
        label={`Save ${name && name.length <= 12 ? name : "dog"}`}
        onPress={unlocked(form.handleSubmit(review))}
      />
      {!file && !formState.isDirty && (
        <Button
          label="I have an invite"
          variant="text"
          onPress={() => navigation.navigate("Join", {})}
        />
      )}
    </>
  );
  return (
    <Screen
      header={<TitleBar title={file ? `Edit ${file.dog.name}` : "Add your dog"} />}
      footer={footer}
      pinsFooter
    >
      <Row gap={14}>
        <DogPhotoButton dog={file?.dog} choice={photo} onChange={setPhoto} />
        <Share>
          <FormText
            control={control}
            name="name"
            label="Name"
            autoCapitalize="words"
            autoCorrect={false}
          />
        </Share>
      </Row>
      <DogFields form={form} readBirth={readBirth} />
      {file && <DeleteDogButton file={file} onDeleted={openToday} />}
      {(formState.isDirty || photo !== undefined) && <LeaveGuard />}
      {doubted && before && (
        <Sheet
          {...unitQuestion({
            units,
            typed: form.getValues("weight"),
            lastKg: before.weightKg,
            onAnswer: (weightKg) => setDetails({ ...doubted, weightKg }),
            onClose: () => setDoubted(null),
          })}
        />
      )}
      {preview && (
        <SuggestionsSheet
          file={preview}
          isNew={!file}
          picture={<DogAvatar dog={preview.dog} size={64} preview={photo} />}
          onConfirm={(choices) => confirm(preview, choices)}
          onClose={() => setDetails(null)}
        />
      )}
    </Screen>
  );
}
