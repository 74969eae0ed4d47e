import type { ReactElement } from "react";
import { Heading } from "@/components/Text";
import { useClock } from "@/stores/clock";
import { useRecords } from "@/stores/records";

/** Without the owner's name, it greets the dog. */
export function Greeting({ dogName }: { dogName?: string }): ReactElement {
  const part = useClock(({ time }) =>
    time < "12:00" ? "morning" : time < "17:00" ? "afternoon" : "evening",
  );
  const name = useRecords(({ user }) => user.name) || dogName;
  return <Heading parts={name ? [`Good ${part}, `, name] : [`Good ${part}`]} />;
}
