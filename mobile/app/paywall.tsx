import { useNavigation } from "@react-navigation/native";
import { listOf, type Plan } from "@wagday/core";
import { useEffect, useState, type ReactElement } from "react";
import twoDogs from "@/assets/art/two-dogs.svg";
import { Art } from "@/components/Art";
import { PERIODS, PlanChoice } from "@/components/billing/PlanChoice";
import { PurchaseNotices } from "@/components/billing/PurchaseNotices";
import { Button } from "@/components/Button";
import { Waiting } from "@/components/EmptyState";
import { Icon, type IconName } from "@/components/Icon";
import { Disc, Row } from "@/components/Layout";
import { LegalLinks, SmallLink } from "@/components/LegalLinks";
import { Notice } from "@/components/Notice";
import { Screen, TitleBar } from "@/components/Screen";
import { Heading, Text } from "@/components/Text";
import { STORE_IS_DOWN, usePurchases } from "@/hooks/usePurchases";
import type { Offer } from "@/lib/billing";
import { services } from "@/lib/services";
import { useEntitlement, useIsLocked } from "@/stores/entitlement";
import { useRecords } from "@/stores/records";

const BENEFITS: [IconName, string][] = [
  ["paw-outline", "Routines that grow with each dog"],
  ["camera-outline", "Photo scans with calm guidance"],
  ["bell-outline", "Gentle reminders and monthly recaps"],
  ["account-multiple-outline", "Shared care for your household"],
];

export function PaywallScreen(): ReactElement {
  const navigation = useNavigation();
  const isLocked = useIsLocked();
  const { entitlement } = useEntitlement();
  const names = useRecords(({ files }) =>
    files.length > 3 ? "your dogs" : listOf(files.map(({ dog }) => dog.name)),
  );
  const { trouble, buy, restore } = usePurchases();
  const [offers, setOffers] = useState<Offer[] | null>(null);
  const [plan, setPlan] = useState<Plan>("annual");
  const offer = offers?.find((each) => each.plan === plan) ?? offers?.[0];
  const hasPlan = !isLocked && entitlement?.status === "active";

  useEffect(() => {
    if (!offers) services.billing.offers().then(setOffers, () => setOffers([]));
  }, [offers]);
  useEffect(() => {
    if (hasPlan) navigation.goBack();
  }, [hasPlan, navigation]);

  const footer = (
    <>
      <PurchaseNotices trouble={trouble} />
      {offer && (
        <>
          <Button label={`Continue with ${offer.plan}`} onPress={() => buy(offer.plan)} />
          <Text variant="caption" color="textSoft" centered>
            Renews at {offer.displayPrice} a {PERIODS[offer.plan]} until you cancel.
          </Text>
        </>
      )}
      <LegalLinks>
        <SmallLink label="Restore purchase" onPress={restore} />
      </LegalLinks>
    </>
  );
  return (
    <Screen header={<TitleBar closes />} footer={footer}>
      <Art source={twoDogs} height={130} />
      <Heading parts={["Keep the ", "good days", " going"]} />
      <Text variant="cardBody" color="textSoft" centered>
        {isLocked
          ? `Your ${entitlement?.expiresAt ? "plan" : "free week"} has ended. Everything you saved${names && ` for ${names}`} is still here.`
          : "Choose a plan now, or when your free week ends."}
      </Text>
      {BENEFITS.map(([icon, text]) => (
        <Row key={icon} gap={10}>
          <Disc size={28} color="tint">
            <Icon name={icon} size={17} color="accent" />
          </Disc>
          <Text variant="cardBody">{text}</Text>
        </Row>
      ))}
      {!offers && <Waiting text="Asking the store for prices…" />}
      {offers?.length === 0 && (
        <Notice tone="warm" action={{ label: "Try again", onPress: () => setOffers(null) }}>
          {STORE_IS_DOWN}
        </Notice>
      )}
      {offers && offer && <PlanChoice offers={offers} value={offer.plan} onChange={setPlan} />}
    </Screen>
  );
}
