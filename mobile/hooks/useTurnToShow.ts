import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect, useState } from "react";

const DISMISSAL_MS = 150;
const mountedSheets = new Set<unknown>();

/**
 * Whether a sheet may show now. iOS won't present one modal while another is being dismissed, and
 * would leave it lying over a screen that a reminder or a link opens.
 */
export function useTurnToShow(): boolean {
  const screen = useContext(NavigationContext);
  const [isShown, setShown] = useState(() => mountedSheets.size === 0);
  useEffect(() => {
    const timer = setTimeout(setShown, DISMISSAL_MS, true);
    mountedSheets.add(timer);
    const stops = [
      screen?.addListener("blur", () => setShown(false)),
      screen?.addListener("focus", () => setShown(true)),
    ];
    return () => {
      mountedSheets.delete(timer);
      clearTimeout(timer);
      stops.forEach((stop) => stop?.());
    };
  }, [screen]);
  return isShown;
}
