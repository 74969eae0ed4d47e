import { useNavigation } from "@react-navigation/native";
import { capitalise, SCAN_AREAS } from "@wagday/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Art } from "@/components/Art";
import { DogSwitcher } from "@/components/dog/DogSwitcher";
import { NoDog } from "@/components/dog/NoDog";
import { Wrap } from "@/components/Layout";
import { ScanLists } from "@/components/scan/ScanLists";
import { Screen } from "@/components/Screen";
import { Heading, Text } from "@/components/Text";
import { Tile } from "@/components/Tile";
import { WorriedButton } from "@/components/worried/WorriedButton";
import { AREA_GUIDES } from "@/constants/scan-areas";
import { useSelectedDog } from "@/hooks/useDog";
import { useUnlocked } from "@/hooks/useUnlocked";

export function ScanScreen(): ReactElement {
  const navigation = useNavigation();
  const unlocked = useUnlocked();
  const dog = useSelectedDog();
  const header = (
    <DogSwitcher>
      <WorriedButton />
    </DogSwitcher>
  );
  return (
    <Screen underTabBar header={header}>
      {dog ? (
        <>
          <View>
            <Heading parts={["A closer look at ", dog.name]} />
            <Text variant="cardBody" color="textSoft" centered>
              Choose an area. We’ll guide the photo.
            </Text>
          </View>
          <Wrap gap={10}>
            {SCAN_AREAS.map((area) => (
              <Tile
                key={area}
                label={capitalise(area)}
                onPress={unlocked(() => navigation.navigate("Camera", { dogId: dog.id, area }))}
              >
                <Art source={AREA_GUIDES[area].art} width={68} height={68} />
              </Tile>
            ))}
          </Wrap>
          <ScanLists key={dog.id} dogId={dog.id} />
        </>
      ) : (
        <NoDog title="Add your dog to take a closer look." />
      )}
    </Screen>
  );
}
