import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import twoDogs from "@/assets/art/two-dogs.svg";
import { Art } from "@/components/Art";
import { Button } from "@/components/Button";
import { EarlierToday } from "@/components/household/EarlierToday";
import { InviteSheet } from "@/components/household/InviteSheet";
import { OpenInvites } from "@/components/household/OpenInvites";
import { PeopleCard } from "@/components/household/PeopleCard";
import { Screen, TitleBar } from "@/components/Screen";
import { Text } from "@/components/Text";
import { useUnlocked } from "@/hooks/useUnlocked";
import { useRecords } from "@/stores/records";

export function HouseholdScreen(): ReactElement {
  const navigation = useNavigation();
  const unlocked = useUnlocked();
  const files = useRecords((records) => records.files);
  const [isInviting, setInviting] = useState(false);
  const invite = files.length > 0 && (
    <Button
      label="Invite someone"
      icon="account-plus-outline"
      onPress={unlocked(() => setInviting(true))}
    />
  );
  return (
    <Screen pinsFooter header={<TitleBar title="Household" />} footer={invite}>
      <Art source={twoDogs} height={120} />
      <Text variant="cardBody" color="textSoft" centered>
        {"Everyone sees the same day,\nso nobody gets breakfast twice."}
      </Text>
      {files.map((file) => (
        <PeopleCard key={file.dog.id} file={file} />
      ))}
      {isInviting ? <InviteSheet onClose={() => setInviting(false)} /> : <OpenInvites />}
      <Button
        label="I have an invite"
        variant="text"
        onPress={() => navigation.navigate("Join", {})}
      />
      <EarlierToday files={files} />
    </Screen>
  );
}
