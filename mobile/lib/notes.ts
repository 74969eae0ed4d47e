import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

export interface ShortNote {
  title: string;
  text?: string;
  isTrouble?: boolean;
  onUndo?: () => void;
}

export function showNote(note: ShortNote): void {
  Toast.show({ type: "note", props: note });
  AccessibilityInfo.announceForAccessibility(`${note.title} ${note.text ?? ""}`);
}

export const hideNote = (): void => Toast.hide();
