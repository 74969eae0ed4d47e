import { CARE_NAMES, CARE_TYPES, type CareType } from "@wagday/core";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Icon, type IconName } from "@/components/Icon";
import { Wrap } from "@/components/Layout";
import { Tap } from "@/components/Tap";
import { Text } from "@/components/Text";
import { RADIUS } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

export const CARE_ICONS: Record<CareType, IconName> = {
  nail_trim: "content-cut",
  flea_tick: "shield-bug-outline",
  heartworm: "pill",
  bath: "shower-head",
  grooming: "hair-dryer-outline",
  vet_visit: "stethoscope",
  custom: "pencil-outline",
};

export function CareTypeTiles({
  value,
  onChange,
}: {
  value: CareType;
  onChange: (type: CareType) => void;
}): ReactElement {
  const theme = useTheme();
  return (
    <Wrap role="radiogroup" aria-label="Type of care">
      {CARE_TYPES.map((type, index) => {
        const chosen = type === value;
        const look = {
          backgroundColor: chosen ? theme.tint : theme.row,
          borderColor: chosen ? theme.accent : theme.row,
        };
        return (
          <Tap
            key={type}
            role="radio"
            label={CARE_NAMES[type]}
            aria-checked={chosen}
            onPress={() => onChange(type)}
            style={[styles.tile, index < 3 && styles.wide, look]}
          >
            <Icon name={CARE_ICONS[type]} size={24} color={chosen ? "accent" : "text"} />
            <Text
              variant={chosen ? "label" : "caption"}
              color={chosen ? "accent" : "text"}
              centered
            >
              {CARE_NAMES[type]}
            </Text>
          </Tap>
        );
      })}
    </Wrap>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: "21%",
    alignItems: "center",
    paddingVertical: 9,
    paddingHorizontal: 2,
    borderWidth: 1.5,
    borderRadius: RADIUS.tile,
  },
  wide: { minWidth: "30%" },
});
