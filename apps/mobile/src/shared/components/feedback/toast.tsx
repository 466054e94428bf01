import { useEffect, type ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastShowParams } from "react-native-toast-message";
import { useReducedMotion } from "@/shared/hooks/useReducedMotion";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { TONES, type Tone } from "./tones";

let showing: ToastShowParams | null = null;

const show = (tone: Tone) => (message: string) => {
  const params: ToastShowParams = {
    text1: message,
    props: { tone },
    onHide() {
      if (showing === params) showing = null;
    },
  };
  showing = params;
  Toast.show(params);
};

export const toast = { success: show("success"), info: show("info"), error: show("danger") };

// The library's default type, "success", serves every tone.
const config: ToastConfig = {
  success({ text1, isVisible, props }) {
    if (!isVisible) return null;
    const { icon, color } = TONES[props.tone as Tone];
    return (
      <View
        role="alert"
        className="mx-5 max-w-[90%] flex-row items-center gap-3 rounded-xl border border-outline bg-raised px-4 py-3"
      >
        <Icon name={icon} color={color} />
        <Text variant="small" weight="semibold" className="shrink">
          {text1}
        </Text>
      </View>
    );
  },
};

/** One sits at the root and one in each sheet, which a phone draws above the root. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const still = useReducedMotion();
  // A sheet that closes hands its toast to the host below.
  useEffect(() => () => void (showing && Toast.show(showing)), []);
  return (
    <Toast
      config={config}
      topOffset={insets.top + 12}
      animationConfig={still ? { type: "timing", duration: 0 } : undefined}
    />
  );
}
