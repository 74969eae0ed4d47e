import { LIMITS, listOf, type NewInvite } from "@wagday/core";
import { useState, type ReactElement } from "react";
import { Button } from "@/components/Button";
import { Labelled } from "@/components/Field";
import { Wrap } from "@/components/Layout";
import { Pill } from "@/components/Pills";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { postInvite } from "@/lib/api/household";
import { services } from "@/lib/services";
import { useRecords } from "@/stores/records";
import { NamedAction } from "./NamedAction";

const TERMS = `It works once, for ${LIMITS.inviteDays} days.`;

export function InviteSheet({ onClose }: { onClose: () => void }): ReactElement {
  const files = useRecords((records) => records.files);
  const [leftOut, setLeftOut] = useState<Record<string, boolean>>({});
  const [invite, setInvite] = useState<NewInvite>();
  const chosen = files.map(({ dog }) => dog).filter(({ id }) => !leftOut[id]);

  const share = ({ link, code }: NewInvite): Promise<void> =>
    services.sharing.shareText(
      `Help me care for ${listOf(chosen.map(({ name }) => name))} in Wagday: ${link}\n\nOr type the code ${code} in the app. ${TERMS}`,
    );

  return (
    <Sheet
      picture="account-plus-outline"
      title={invite ? "Your invite is ready" : "Invite someone"}
      text={
        invite ? TERMS : "They will see and change the dog’s routine, calendar, scans and journal."
      }
      closeLabel={invite ? "Done" : "Cancel"}
      onClose={onClose}
    >
      {invite ? (
        <>
          <Text selectable variant="hero" color="accent" centered>
            {invite.code.replace(/.{4}/, "$& ")}
          </Text>
          <Button label="Send the invite" icon="export-variant" onPress={() => share(invite)} />
        </>
      ) : (
        <>
          <Labelled
            label="To care for"
            error={chosen.length === 0 ? "Choose at least one dog." : undefined}
          >
            <Wrap>
              {files.map(({ dog: { id, name } }) => (
                <Pill
                  key={id}
                  role="checkbox"
                  label={name}
                  selected={!leftOut[id]}
                  onPress={() => setLeftOut({ ...leftOut, [id]: !leftOut[id] })}
                />
              ))}
            </Wrap>
          </Labelled>
          <NamedAction
            label="Make an invite"
            disabled={chosen.length === 0}
            request={(to) =>
              postInvite(
                to,
                chosen.map(({ id }) => id),
              ).then(setInvite)
            }
          />
        </>
      )}
    </Sheet>
  );
}
