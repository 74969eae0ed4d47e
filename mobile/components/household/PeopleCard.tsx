import { isKeeper, isShared, ownersInOrder, type DogFile, type Owner } from "@wagday/core";
import { useState, type ReactElement } from "react";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { Divided } from "@/components/ListRow";
import { Notice } from "@/components/Notice";
import { useRequest } from "@/hooks/useRequest";
import { deleteOwner } from "@/lib/api/household";
import { formatDayOf } from "@/lib/format";
import { useUser } from "@/stores/records";
import { syncNow } from "@/stores/sync";
import { PersonRow } from "./PersonRow";

function PartingButton({
  owner,
  dogName,
  isMe,
}: {
  owner: Owner;
  dogName: string;
  isMe: boolean;
}): ReactElement {
  const [isAsking, setAsking] = useState(false);
  const [ask, trouble] = useRequest();
  const action = isMe ? `Leave ${dogName}` : `Remove ${owner.name || "them"}`;
  // The first sync sends anything unsent while it will still be accepted.
  const part = (): Promise<void> =>
    ask((to) =>
      syncNow()
        .then(() => deleteOwner(to, owner))
        .then(syncNow),
    );
  return (
    <>
      <Button
        label={isMe ? "Leave" : "Remove"}
        variant="neutral"
        size="pill"
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={`${action}?`}
          text={`${isMe ? "You" : "They"} will lose ${dogName}’s records, photos and reminders. The others keep them, and the longest-standing is the first owner.`}
          confirmLabel={action}
          closeLabel="Cancel"
          onConfirm={part}
          onClose={() => setAsking(false)}
        >
          {trouble && <Notice tone="warm">{trouble}</Notice>}
        </ConfirmSheet>
      )}
    </>
  );
}

export function PeopleCard({ file }: { file: DogFile }): ReactElement {
  const user = useUser();
  const { name } = file.dog;
  return (
    <Card icon="account-multiple-outline" label={`Caring for ${name}`}>
      <Divided>
        {file.owner.length === 0 && <PersonRow name="You" detail={`Added ${name}`} tone="tint" />}
        {ownersInOrder(file.owner).map((owner, index) => {
          const isMe = owner.userId === user.id;
          return (
            <PersonRow
              key={owner.id}
              name={isMe ? (user.name ? `${user.name} (you)` : "You") : owner.name || "Someone"}
              detail={`${index === 0 ? "First owner, since" : "Joined"} ${formatDayOf(owner.joinedAt)}`}
              tone={isMe ? "tint" : "warm"}
            >
              {isShared(file) && (isMe || isKeeper(file, user.id)) && (
                <PartingButton owner={owner} dogName={name} isMe={isMe} />
              )}
            </PersonRow>
          );
        })}
      </Divided>
    </Card>
  );
}
