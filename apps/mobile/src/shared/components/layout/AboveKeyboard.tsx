import { useSyncExternalStore, type ReactElement, type ReactNode } from "react";
import { Keyboard, KeyboardAvoidingView, Platform, type ViewStyle } from "react-native";

function watchKeyboard(onChange: () => void): () => void {
  const listeners = [
    Keyboard.addListener("keyboardDidShow", onChange),
    Keyboard.addListener("keyboardDidHide", onChange),
  ];
  return () => listeners.forEach((listener) => listener.remove());
}

// Android reports a closed keyboard as tall as the two system bars, which would stay behind as a gap.
const needsRoom = (): boolean => Platform.OS !== "android" || Keyboard.isVisible();

/** Fills the part of its parent that the keyboard leaves. */
export function AboveKeyboard({ style, children }: { style?: ViewStyle; children: ReactNode }): ReactElement {
  const enabled = useSyncExternalStore(watchKeyboard, needsRoom);
  return (
    <KeyboardAvoidingView behavior="padding" enabled={enabled} style={{ flex: 1, ...style }}>
      {children}
    </KeyboardAvoidingView>
  );
}
