import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import {
  byDate,
  capitalise,
  isPossible,
  PRONOUNS,
  USUAL_BREATHS_MAX,
  type Day,
} from "@wagday/core";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import sleepingDog from "@/assets/art/sleeping-dog.svg";
import { Art } from "@/components/Art";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Gone } from "@/components/Gone";
import { Wrap } from "@/components/Layout";
import { BACK_AFTER_SAVING, LeaveGuard } from "@/components/LeaveGuard";
import { BreathCounter } from "@/components/measure/BreathCounter";
import { BreathNote } from "@/components/measure/BreathNote";
import { Notice } from "@/components/Notice";
import { Screen, TitleBar } from "@/components/Screen";
import { Text } from "@/components/Text";
import { TrendChart } from "@/components/TrendChart";
import { useDog } from "@/hooks/useDog";
import { useStored } from "@/hooks/useStored";
import { readHistory } from "@/lib/db/history";
import { logValue } from "@/stores/routine";

function describeUsual(name: string, counts: number[]): string {
  const usual = counts.filter((count) => count <= USUAL_BREATHS_MAX);
  if (usual.length < 2) return "";
  const range = [...new Set([Math.min(...usual), Math.max(...usual)])].join(" to ");
  return `${name} usually rests at ${range} a minute. `;
}

export function BreathsScreen({
  route,
}: StaticScreenProps<{ dogId: string; day: Day }>): ReactElement {
  const { dogId, day } = route.params;
  const navigation = useNavigation();
  const file = useDog(dogId);
  const [attempt, setAttempt] = useState(0);
  const [value, setValue] = useState<number | null>(null);
  const earlier =
    useStored(readHistory<"measurement">, dogId, "measurement", { subject: "breaths", limit: 6 }) ??
    [];
  if (!file) return <Gone />;

  function startAgain(): void {
    setValue(null);
    setAttempt(attempt + 1);
  }
  const header = <TitleBar closes title="Resting breaths" />;

  if (value === null || !isPossible("breaths", value)) {
    return (
      <Screen
        header={header}
        footer={
          <Button label="Start again" icon="restore" variant="neutral" onPress={startAgain} />
        }
      >
        <Art source={sleepingDog} height={110} />
        {value === null ? (
          <BreathCounter key={attempt} dog={file.dog} onCounted={setValue} />
        ) : (
          <Notice tone="warm" title={`${value} a minute doesn’t look like a whole count.`}>
            Start again, with one tap for every breath. If breathing looks hard, call a vet now.
          </Notice>
        )}
        <Notice>
          {describeUsual(
            file.dog.name,
            earlier.map((count) => count.value),
          )}
          Up to 30 is the usual range for a sleeping dog.
        </Notice>
      </Screen>
    );
  }

  const counted = { type: "breaths", date: day, value } as const;
  const footer = (
    <>
      <Button
        label="Save to journal"
        onPress={async () =>
          (await logValue(file, counted)) && navigation.dispatch(BACK_AFTER_SAVING)
        }
      />
      <Wrap>
        <Button
          label="Call the vet"
          icon="phone-outline"
          variant="neutral"
          size="compact"
          onPress={() => navigation.navigate("Worried", { dogId })}
        />
        <Button
          label="Count again"
          icon="restore"
          variant="neutral"
          size="compact"
          onPress={startAgain}
        />
      </Wrap>
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <Art source={sleepingDog} height={110} />
      <View accessible aria-live="polite">
        <Text variant="display" centered>
          {value}
        </Text>
        <Text color="textSoft" centered>
          breaths a minute
        </Text>
      </View>
      <BreathNote perMinute={value} />
      <LeaveGuard />
      {earlier.length > 0 && (
        <Card
          icon="lungs"
          label={`${capitalise(PRONOUNS[file.dog.sex].his)} last ${earlier.length + 1} counts`}
        >
          <TrendChart type="breaths" readings={[counted, ...earlier].reverse().sort(byDate)} />
        </Card>
      )}
    </Screen>
  );
}
