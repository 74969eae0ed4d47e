import { useState, type ComponentProps, type ReactElement } from "react";
import { ListRow } from "./ListRow";

interface Props extends Omit<ComponentProps<typeof ListRow>, "onPress"> {
  sheet: (close: () => void) => ReactElement;
}

/** A list row that opens a sheet. */
export function SheetRow({ sheet, ...row }: Props): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListRow {...row} onPress={() => setOpen(true)} />
      {isOpen && sheet(() => setOpen(false))}
    </>
  );
}
