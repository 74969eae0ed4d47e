import type { ReactElement } from "react";
import { Card } from "@/components/Card";
import { Notice } from "@/components/Notice";
import { Screen, TitleBar } from "@/components/Screen";
import { Text } from "@/components/Text";

const CREDITS: Record<string, string[]> = {
  "Breed data": [
    "Breed synonyms are selected and respelled from the Vertebrate Breed Ontology, by the Monarch Initiative, under CC BY 4.0 (creativecommons.org/licenses/by/4.0).",
    "Names, sizes, coats and energy draw on American Kennel Club facts, as gathered in akcdata by Telmo Filho (MIT) and in dog_traits_AKC by kkakey.",
    "Breed search was checked against New York City dog licences, from nycdogs by Kieran Healy (MIT) and NYC Open Data.",
  ],
  "Type and icons": [
    "Poppins, by the Indian Type Foundry, under the SIL Open Font License.",
    "Material Design Icons, by Pictogrammers, under Apache 2.0.",
  ],
};

export const CreditsScreen = (): ReactElement => (
  <Screen header={<TitleBar title="Credits" />}>
    <Notice icon="stethoscope" title="Your vet knows your dog best.">
      Wagday’s breed traits and care guidance are model-labelled from public sources. No vet has
      reviewed them.
    </Notice>
    {Object.entries(CREDITS).map(([label, lines]) => (
      <Card key={label} label={label}>
        {lines.map((line) => (
          <Text key={line} variant="cardBody">
            {line}
          </Text>
        ))}
      </Card>
    ))}
  </Screen>
);
