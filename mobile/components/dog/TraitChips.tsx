import { TRAIT_LABELS, TRAITS, type Trait } from "@wagday/core";
import { useState, type ReactElement } from "react";
import { Labelled } from "@/components/Field";
import { Wrap } from "@/components/Layout";
import { Pill } from "@/components/Pills";

export function TraitChips({
  value,
  onChange,
}: {
  value: Trait[];
  onChange: (traits: Trait[]) => void;
}): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const shown = TRAITS.filter((trait) => isOpen || value.length === 0 || value.includes(trait));

  function toggle(toggled: Trait): void {
    setOpen(true);
    onChange(TRAITS.filter((trait) => value.includes(trait) !== (trait === toggled)));
  }
  return (
    <Labelled label="Traits">
      <Wrap>
        {shown.map((trait) => (
          <Pill
            key={trait}
            role="checkbox"
            label={TRAIT_LABELS[trait]}
            selected={value.includes(trait)}
            onPress={() => toggle(trait)}
          />
        ))}
        {shown.length < TRAITS.length && (
          <Pill label="More" icon="plus" onPress={() => setOpen(true)} />
        )}
      </Wrap>
    </Labelled>
  );
}
