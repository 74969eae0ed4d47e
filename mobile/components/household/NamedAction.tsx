import { zodResolver } from "@hookform/resolvers/zod";
import { LIMITS } from "@wagday/core";
import { text } from "@wagday/core/schemas";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { Button } from "@/components/Button";
import { FormText } from "@/components/FormFields";
import { Notice } from "@/components/Notice";
import { useRequest } from "@/hooks/useRequest";
import type { Connection } from "@/lib/api/http";
import { useUser } from "@/stores/records";
import { saveSettings } from "@/stores/saving";
import { syncNow } from "@/stores/sync";

const schema = z.object({
  name: text(LIMITS.nameLength).min(1, "The others see this beside what you do."),
});

interface Props {
  label: string;
  disabled?: boolean;
  request: (to: Connection) => Promise<unknown>;
}

/** A button for inviting or accepting, which first asks for a name if the owner has none. */
export function NamedAction({ request, ...button }: Props): ReactElement {
  const [knownName] = useState(useUser().name);
  const [ask, trouble] = useRequest();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: knownName ?? "" },
  });
  const submit = handleSubmit(async (settings) => {
    if (!knownName && !(await saveSettings(settings))) return;
    await syncNow();
    await ask(request);
  });
  return (
    <>
      {!knownName && (
        <FormText
          control={control}
          name="name"
          label="Your first name"
          autoComplete="given-name"
          autoCapitalize="words"
        />
      )}
      {trouble && <Notice tone="warm">{trouble}</Notice>}
      <Button {...button} onPress={submit} />
    </>
  );
}
