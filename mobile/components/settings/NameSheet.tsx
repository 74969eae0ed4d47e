import { zodResolver } from "@hookform/resolvers/zod";
import { LIMITS } from "@wagday/core";
import { text } from "@wagday/core/schemas";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { Button } from "@/components/Button";
import { FormText } from "@/components/FormFields";
import { Sheet } from "@/components/Sheet";
import { useUser } from "@/stores/records";
import { saveSettings } from "@/stores/saving";

const schema = z.object({ name: text(LIMITS.nameLength) });

export function NameSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: useUser().name ?? "" },
  });
  const submit = handleSubmit(
    async ({ name }) => (await saveSettings({ name: name || null })) && onClose(),
  );
  return (
    <Sheet
      title="What shall we call you?"
      guarded={formState.isDirty}
      onClose={onClose}
      actions={<Button label="Save name" onPress={submit} />}
    >
      <FormText
        control={control}
        name="name"
        label="First name"
        autoComplete="given-name"
        autoCapitalize="words"
      />
    </Sheet>
  );
}
