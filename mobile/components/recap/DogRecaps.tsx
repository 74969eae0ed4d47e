import { useNavigation } from "@react-navigation/native";
import { firstDayOf, recapHeadline, type Dog } from "@wagday/core";
import { useState, type ReactElement } from "react";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Waiting } from "@/components/EmptyState";
import { Divided, ListRow } from "@/components/ListRow";
import { Heading, Text } from "@/components/Text";
import { useStored } from "@/hooks/useStored";
import { formatDay } from "@/lib/format";
import { readRecaps } from "@/lib/recaps";
import { useToday } from "@/stores/clock";
import { RecapView } from "./RecapView";

export function DogRecaps({ dog }: { dog: Dog }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const [shown, setShown] = useState(3);
  const recaps = useStored(readRecaps, dog.id, today, shown + 1);
  if (recaps?.dogId !== dog.id) return <Waiting text="Looking back…" />;
  return (
    <>
      <Heading parts={[`${formatDay(today, "month")} with `, dog.name]} />
      <RecapView
        recap={recaps.running}
        dogName={dog.name}
        label="The month so far"
        period={`Up to ${formatDay(today, "short")}`}
      />
      <Card icon="history" label="Past recaps">
        {recaps.past.length === 0 && (
          <Text variant="cardBody" color="textSoft">
            The first arrives when this month ends.
          </Text>
        )}
        <Divided>
          {recaps.past.slice(0, shown).map((recap) => (
            <ListRow
              key={recap.month}
              title={formatDay(firstDayOf(recap.month), "monthAndYear")}
              value={
                recap.completionRate === null
                  ? recapHeadline(recap, dog.name).title
                  : `${Math.round(recap.completionRate * 100)}% done`
              }
              onPress={() => navigation.navigate("PastRecap", { recap, dogName: dog.name })}
            />
          ))}
        </Divided>
        {recaps.past.length > shown && (
          <Button label="Show earlier" variant="text" onPress={() => setShown(shown + 12)} />
        )}
      </Card>
    </>
  );
}
