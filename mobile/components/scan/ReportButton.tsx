import { zodResolver } from "@hookform/resolvers/zod";
import { LIMITS } from "@wagday/core";
import { text } from "@wagday/core/schemas";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { Button } from "@/components/Button";
import { FormText } from "@/components/FormFields";
import { Sheet } from "@/components/Sheet";
import { messageOf } from "@/lib/api/http";
import { reportScan } from "@/lib/api/scans";
import { showNote } from "@/lib/notes";
import { currentAccount } from "@/stores/records";
import type { ResultProps } from "./UrgencyCard";

const schema = z.object({ reason: text(LIMITS.noteLength).min(1, "Tell us what seemed wrong.") });

export function ReportButton({
  subject: { dogId, area },
  result,
}: Omit<ResultProps, "photo">): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const { control, handleSubmit, setError, reset } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { reason: "" },
  });

  const submit = handleSubmit(async ({ reason }) => {
    try {
      await reportScan(currentAccount().connection, { dogId, area, result, reason });
      setOpen(false);
      reset();
      showNote({ title: "Thank you. Your report was sent." });
    } catch (error) {
      setError("reason", { message: messageOf(error) });
    }
  });

  return (
    <>
      <Button
        label="Report this result"
        icon="flag-outline"
        variant="quiet"
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet
          title="Report this result"
          text="Your words and the result’s text go to the Wagday team. For your dog’s health, call your vet."
          onClose={() => setOpen(false)}
          actions={<Button label="Send report" onPress={submit} />}
        >
          <FormText control={control} name="reason" label="What seemed wrong?" multiline />
        </Sheet>
      )}
    </>
  );
}
