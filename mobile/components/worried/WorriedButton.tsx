import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { useSelectedDog } from "@/hooks/useDog";

export function WorriedButton(): ReactElement {
  const navigation = useNavigation();
  const dogId = useSelectedDog()?.id;
  return (
    <Button
      label="Worried?"
      icon="lifebuoy"
      variant="warm"
      size="pill"
      onPress={() => navigation.navigate("Worried", { dogId })}
    />
  );
}
