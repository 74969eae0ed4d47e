import { SCAN_DISCLAIMER } from "@wagday/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Bullets } from "@/components/Bullets";
import { Card, CardLabel } from "@/components/Card";
import { Notice } from "@/components/Notice";
import { Text } from "@/components/Text";
import { UrgencyCard, type ResultProps } from "./UrgencyCard";

const SECTIONS = [
  { field: "causes", icon: "lightbulb-on-outline", label: "Possible common causes" },
  { field: "homeCare", icon: "home-heart", label: "Home care" },
] as const;

/** The disclaimer is part of this, so that no result can show without it. */
export function ResultView(props: ResultProps): ReactElement {
  const { result } = props;
  return (
    <>
      {!!result.notice && <Notice>{result.notice}</Notice>}
      <UrgencyCard {...props} />
      {result.observations.length > 0 && (
        <Card icon="eye-outline" label="What we noticed">
          <Bullets lines={result.observations} />
          {SECTIONS.filter(({ field }) => result[field].length > 0).map(({ field, ...label }) => (
            <View key={field}>
              <CardLabel {...label} />
              <Bullets lines={result[field]} />
            </View>
          ))}
        </Card>
      )}
      {result.vetIf.length > 0 && (
        <Card tone="warm" icon="stethoscope" label="See a vet if">
          <Bullets lines={result.vetIf} />
        </Card>
      )}
      <Text variant="secondary" color="textSoft" centered>
        {SCAN_DISCLAIMER}
      </Text>
    </>
  );
}
