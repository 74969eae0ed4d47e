import { useState, type ReactElement } from "react";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { Notice } from "@/components/Notice";
import { usePurchases } from "@/hooks/usePurchases";
import { messageOf } from "@/lib/api/http";
import { deleteAccount } from "@/stores/session";

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { manage, trouble: storeTrouble } = usePurchases();
  const [trouble, setTrouble] = useState<string | null>(null);
  return (
    <ConfirmSheet
      title="Delete your account?"
      text="Your dogs, records, photos and reminders are removed, and every phone is signed out. A shared dog stays with its other people. This can’t be undone."
      confirmLabel="Delete everything"
      onConfirm={() => deleteAccount().catch((error: unknown) => setTrouble(messageOf(error)))}
      onClose={onClose}
    >
      <Notice
        title="This doesn’t stop a subscription"
        action={{ label: "Manage subscription", onPress: manage }}
      >
        Cancel it in the App Store or Google Play, or the store will keep billing you.
      </Notice>
      {(trouble ?? storeTrouble) && <Notice tone="warm">{trouble ?? storeTrouble}</Notice>}
    </ConfirmSheet>
  );
}
