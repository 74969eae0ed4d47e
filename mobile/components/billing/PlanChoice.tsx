import { capitalise, PLANS, type Plan } from "@wagday/core";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/Icon";
import { Share } from "@/components/Layout";
import { Tap } from "@/components/Tap";
import { Text } from "@/components/Text";
import { RADIUS, SPACE } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import type { Offer } from "@/lib/billing";
import { formatMoney } from "@/lib/format";

export const PERIODS: Record<Plan, string> = { annual: "year", monthly: "month" };

function pitch({ plan, price, currency }: Offer, monthly: Offer | undefined): string {
  const saving =
    plan === "annual" && price && monthly?.price
      ? Math.floor(100 - (100 * price) / (12 * monthly.price))
      : 0;
  return saving > 0
    ? `${formatMoney(price! / 12, currency)} a month, save ${saving}%`
    : `Billed each ${PERIODS[plan]}`;
}

interface Props {
  offers: Offer[];
  value: Plan;
  onChange: (plan: Plan) => void;
}

export function PlanChoice({ offers, value, onChange }: Props): ReactElement {
  const theme = useTheme();
  const offerFor = (plan: Plan): Offer | undefined => offers.find((offer) => offer.plan === plan);
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.plans}>
      {PLANS.flatMap((plan) => offerFor(plan) ?? []).map((offer) => {
        const { plan, displayPrice } = offer;
        const chosen = plan === value;
        const look = chosen
          ? { backgroundColor: theme.tint, borderColor: theme.accent }
          : { borderColor: theme.outline };
        return (
          <Tap
            key={plan}
            role="radio"
            label={`${capitalise(plan)}, ${displayPrice} a ${PERIODS[plan]}`}
            aria-checked={chosen}
            onPress={() => onChange(plan)}
            style={[styles.plan, look]}
          >
            <Icon
              name={chosen ? "check-circle" : "circle-outline"}
              size={26}
              color={chosen ? "accent" : "outline"}
            />
            <Share least={120}>
              <Text variant="cardTitle">{capitalise(plan)}</Text>
              <Text variant="secondary" color="textSoft">
                {pitch(offer, offerFor("monthly"))}
              </Text>
            </Share>
            <View style={styles.price}>
              <Text variant="button">{displayPrice}</Text>
              <Text variant="secondary" color="textSoft">
                a {PERIODS[plan]}
              </Text>
            </View>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  plans: { gap: SPACE.rows },
  plan: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: 10,
    paddingVertical: 12,
    paddingHorizontal: 16,
    borderWidth: 1.5,
    borderRadius: RADIUS.row,
  },
  price: { alignItems: "flex-end" },
});
