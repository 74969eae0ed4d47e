import { listOf, type OpenInvite } from "@wagday/core";
import { useEffect, useState, type ReactElement } from "react";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Divided } from "@/components/ListRow";
import { Notice } from "@/components/Notice";
import { useRequest } from "@/hooks/useRequest";
import { deleteInvite, listInvites } from "@/lib/api/household";
import { formatDayOf } from "@/lib/format";
import { usePreferences } from "@/stores/preferences";
import { useRecords } from "@/stores/records";
import { PersonRow } from "./PersonRow";

export function OpenInvites(): ReactElement {
  const files = useRecords((records) => records.files);
  const headcount = files.flatMap(({ owner }) => owner).length;
  const [invites, setInvites] = useState<OpenInvite[]>([]);
  const [withdrawals, setWithdrawals] = useState(0);
  const [ask, trouble] = useRequest();

  // A new person means that an invite has been used.
  useEffect(() => {
    void ask(async (to) => {
      const open = await listInvites(to);
      usePreferences.setState({ invitingUntil: open.at(-1)?.expiresAt ?? "" });
      setInvites(open);
    });
  }, [ask, headcount, withdrawals]);

  const withdraw = (id: string): Promise<void> =>
    ask((to) => deleteInvite(to, id).then(() => setWithdrawals(withdrawals + 1)));
  return (
    <>
      {trouble && (
        <Notice icon="cloud-off-outline" title="Invites">
          {trouble}
        </Notice>
      )}
      {invites.length > 0 && (
        <Card icon="email-outline" label="Invited">
          <Divided>
            {invites.map(({ id, dogIds, expiresAt }) => {
              const names = files.flatMap(({ dog }) => (dogIds.includes(dog.id) ? dog.name : []));
              return (
                <PersonRow
                  key={id}
                  initial="?"
                  name={`For ${listOf(names) || "a former dog"}`}
                  detail={`Open until ${formatDayOf(expiresAt)}`}
                  tone="info"
                >
                  <Button
                    label="Withdraw"
                    variant="neutral"
                    size="pill"
                    onPress={() => withdraw(id)}
                  />
                </PersonRow>
              );
            })}
          </Divided>
        </Card>
      )}
    </>
  );
}
