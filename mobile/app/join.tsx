import { StackActions, useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { LIMITS, listOf, type Invitation } from "@wagday/core";
import { useEffect, useState, type ReactElement } from "react";
import twoDogs from "@/assets/art/two-dogs.svg";
import { Art } from "@/components/Art";
import { Button } from "@/components/Button";
import { NamedAction } from "@/components/household/NamedAction";
import { Screen, TitleBar } from "@/components/Screen";
import { CodeField } from "@/components/sign-in/CodeField";
import { Heading, Text } from "@/components/Text";
import { useRequest } from "@/hooks/useRequest";
import { presentInvite } from "@/lib/api/household";
import type { Connection } from "@/lib/api/http";
import { selectDog } from "@/stores/preferences";
import { syncNow } from "@/stores/sync";

export function JoinScreen({ route }: StaticScreenProps<{ code?: string }>): ReactElement {
  const linked = route.params.code;
  const navigation = useNavigation();
  const [typed, setTyped] = useState<string>();
  const [invitation, setInvitation] = useState<Invitation>();
  const [ask, trouble] = useRequest();
  const code = typed ?? linked ?? "";
  const look = (): Promise<void> =>
    ask((to) => presentInvite(to, "preview", code).then(setInvitation));

  useEffect(() => {
    if (linked) void ask((to) => presentInvite(to, "preview", linked).then(setInvitation));
  }, [ask, linked]);

  async function accept(to: Connection): Promise<void> {
    const { dogs } = await presentInvite(to, "accept", code);
    await syncNow();
    selectDog(dogs[0]!.id);
    navigation.dispatch(StackActions.popTo("Tabs", { screen: "Today" }));
  }

  return (
    <Screen header={<TitleBar title="Your invite" />}>
      <Art source={twoDogs} height={150} />
      {invitation && (
        <Heading
          parts={[
            `${invitation.inviterName || "Someone"} invites you to care for `,
            listOf(invitation.dogs.map(({ name }) => name)),
          ]}
        />
      )}
      <Text variant="cardBody" color="textSoft" centered>
        {invitation
          ? "You will share one routine, calendar and journal. Your own dogs, plan and settings stay yours."
          : `Type the ${LIMITS.inviteCodeLength}-character code that you were sent.`}
      </Text>
      {invitation ? (
        <NamedAction label="Accept invite" request={accept} />
      ) : (
        <>
          <CodeField
            length={LIMITS.inviteCodeLength}
            value={code}
            error={trouble}
            onChange={setTyped}
            onSubmit={look}
          />
          <Button label="Continue" onPress={look} />
        </>
      )}
    </Screen>
  );
}
