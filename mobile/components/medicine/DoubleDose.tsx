import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import type { ChipProps } from "@/components/Chip";
import { Notice } from "@/components/Notice";

export const DOUBLED_CHIP: ChipProps = { text: "Given twice: call your vet", tone: "warm" };

export function DoubleDose({ dogId }: { dogId: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Notice
      tone="warm"
      icon="stethoscope"
      title="This was given more than once"
      action={{ label: "Call the vet", onPress: () => navigation.navigate("Worried", { dogId }) }}
    >
      Call your vet or a poison line now, with the packet to hand.
    </Notice>
  );
}
