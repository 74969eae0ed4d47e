import { useNavigation } from "@react-navigation/native";
import { useIsLocked } from "@/stores/entitlement";

/** Wraps an action that needs a trial or a plan. While locked, it opens the paywall instead. */
export function useUnlocked(): <Args extends unknown[]>(
  action: (...args: Args) => unknown,
) => (...args: Args) => unknown {
  const navigation = useNavigation();
  const isLocked = useIsLocked();
  return (action) => (isLocked ? () => navigation.navigate("Paywall") : action);
}
