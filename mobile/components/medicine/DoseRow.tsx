import { useNavigation } from "@react-navigation/native";
import type { Household, PlannedDose } from "@wagday/core";
import type { ReactElement } from "react";
import { CheckBox } from "@/components/CheckBox";
import { memoByValue } from "@/components/memo-by-value";
import { StripedRow } from "@/components/StripedRow";
import { formatClock } from "@/lib/format";
import { undoDeeds } from "@/stores/deeds";
import { doseCredit, markDose } from "@/stores/doses";
import { DOUBLED_CHIP } from "./DoubleDose";

export const DoseRow = memoByValue(function DoseRow({
  file,
  dose,
}: {
  file: Household;
  dose: PlannedDose;
}): ReactElement {
  const navigation = useNavigation();
  const { medicine, date, time, state, records } = dose;
  return (
    <StripedRow
      stripe={state === "skipped" ? "outline" : "health"}
      title={medicine.name}
      chip={dose.isDoubled ? DOUBLED_CHIP : { text: formatClock(time), tone: "info" }}
      detail={medicine.instructions || medicine.purpose || "As your vet asked."}
      note={doseCredit(file, dose)}
      onPress={() =>
        navigation.navigate("Dose", { dogId: medicine.dogId, medicineId: medicine.id, date, time })
      }
    >
      <CheckBox
        label={`${medicine.name}, ${formatClock(time)}`}
        checked={state === "given"}
        onPress={() =>
          state === "given" ? undoDeeds(file, ["dose"], records) : markDose(dose, "given")
        }
      />
    </StripedRow>
  );
});
