import { BAG_IS_AUTHORITY, type Dog, type Portion } from "@wagday/core";
import { useState, type ReactElement } from "react";
import bowl from "@/assets/art/bowl.svg";
import { Art } from "@/components/Art";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Disc, Row, Share, Wrap } from "@/components/Layout";
import { Text } from "@/components/Text";
import { useUnlocked } from "@/hooks/useUnlocked";
import { FoodSheet } from "./FoodSheet";

export function PortionCard({ dog, portion }: { dog: Dog; portion: Portion }): ReactElement {
  const unlocked = useUnlocked();
  const [isEditing, setEditing] = useState(false);
  const hasFigures = dog.dailyFood ?? dog.kcalPerCup ?? dog.kcalPerKg;
  return (
    <Card tone="warm">
      <Wrap gap={16}>
        <Disc size={76} color="onAction">
          <Art source={bowl} height={76} width={76} />
        </Disc>
        <Share least={170}>
          <Text variant="label" color="onWarm">
            {dog.name}’s portion
          </Text>
          <Text variant={portion.needs ? "cardTitle" : "hero"}>{portion.portionText}</Text>
          <Text variant="secondary" color="textSoft">
            {portion.detail}
          </Text>
        </Share>
      </Wrap>
      <Row gap={10}>
        <Icon name="information-outline" color="onWarm" />
        <Text variant="cardBody" color="onWarm" fill>
          {BAG_IS_AUTHORITY}
        </Text>
      </Row>
      <Button
        label={`${hasFigures ? "Change" : "Add"} the bag’s figures`}
        variant="plain"
        size="compact"
        onPress={unlocked(() => setEditing(true))}
      />
      {isEditing && (
        <FoodSheet
          dog={dog}
          renewsAmount={portion.needs === "amount"}
          onClose={() => setEditing(false)}
        />
      )}
    </Card>
  );
}
