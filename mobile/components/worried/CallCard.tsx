import { dialable, US_POISON_LINE, type Dog } from "@wagday/core";
import { getLocales } from "expo-localization";
import { useState, type ReactElement } from "react";
import { Linking } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Wrap } from "@/components/Layout";
import { Text } from "@/components/Text";
import { showNote } from "@/lib/notes";
import { VetSheet } from "./VetSheet";

const call = (phone: string) => (): Promise<void> =>
  Linking.openURL(`tel:${dialable(phone)}`).catch(() =>
    showNote({ title: `Dial ${phone}`, text: "This device can’t make calls.", isTrouble: true }),
  );

export function CallCard({ dog }: { dog?: Dog }): ReactElement {
  const [isEditing, setEditing] = useState(false);
  const offersUsLine = !dog?.poisonPhone && getLocales()[0].regionCode === "US";
  const small = { variant: "plain", size: "compact" } as const;
  return (
    <Card tone="warm">
      <Text role="heading" variant="cardTitle" centered>
        You know {dog?.name ?? "your dog"} best
      </Text>
      <Text variant="cardBody" color="textSoft" centered>
        {"If something feels wrong, call.\nVets would always rather hear early."}
      </Text>
      {!!dog?.vetPhone && (
        <Button
          label={`Call ${dog.vetName || "your vet"}`}
          icon="phone"
          onPress={call(dog.vetPhone)}
        />
      )}
      <Wrap>
        {!!dog?.outOfHoursPhone && (
          <Button
            {...small}
            label="Out of hours"
            icon="weather-night"
            onPress={call(dog.outOfHoursPhone)}
          />
        )}
        {!!dog?.poisonPhone && (
          <Button
            {...small}
            label="Poison line"
            icon="phone-outline"
            onPress={call(dog.poisonPhone)}
          />
        )}
        {offersUsLine && (
          <Button
            {...small}
            label={`${US_POISON_LINE.name} poison line (fee)`}
            icon="phone-outline"
            onPress={call(US_POISON_LINE.phone)}
          />
        )}
        {dog && (
          <Button
            {...small}
            label={dog.vetPhone ? "Change numbers" : "Add your vet’s numbers"}
            icon="pencil-outline"
            variant={dog.vetPhone ? "warm" : "primary"}
            onPress={() => setEditing(true)}
          />
        )}
      </Wrap>
      {isEditing && dog && <VetSheet dog={dog} onClose={() => setEditing(false)} />}
    </Card>
  );
}
