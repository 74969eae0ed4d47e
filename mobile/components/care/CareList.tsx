import { useNavigation } from "@react-navigation/native";
import { capitalise, compareText, currentCare, type Day, type DogFile } from "@wagday/core";
import type { ReactElement } from "react";
import { Card } from "@/components/Card";
import { Divided, ListRow } from "@/components/ListRow";
import { formatRelative } from "@/lib/format";

/** Each item's next date, so that one months away needn't be hunted for. */
export function CareList({ file, today }: { file: DogFile; today: Day }): ReactElement | null {
  const navigation = useNavigation();
  const coming = currentCare(file)
    .flatMap(({ item, nextDue }) => (nextDue && nextDue > today ? { item, nextDue } : []))
    .sort((a, b) => compareText(a.nextDue, b.nextDue));
  if (coming.length === 0) return null;
  return (
    <Card icon="calendar-arrow-right" label={`Next for ${file.dog.name}`}>
      <Divided>
        {coming.map(({ item, nextDue }) => (
          <ListRow
            key={item.id}
            title={item.title}
            value={capitalise(formatRelative(nextDue, today))}
            onPress={() =>
              navigation.navigate("CareItem", { dogId: item.dogId, careItemId: item.id })
            }
          />
        ))}
      </Divided>
    </Card>
  );
}
