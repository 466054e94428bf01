import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";
import { tint } from "@/shared/theme/tokens";
import { Icon, type IconName } from "../ui/Icon";
import { Text } from "../ui/Text";
import { TONES, type Tone } from "./tones";

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  /** A button or two, under the message. */
  children?: ReactNode;
  /** Makes the whole notice a button. */
  onPress?: () => void;
}

export function Notice({
  tone = "info",
  icon,
  title,
  message,
  children,
  onPress,
}: NoticeProps): ReactElement {
  const { color } = TONES[tone];
  const notice = (
    <View
      role={tone === "danger" && !onPress ? "alert" : undefined}
      className="flex-row gap-3 rounded-lg border p-3"
      style={{ backgroundColor: tint(color, 0.08), borderColor: tint(color, 0.3) }}
    >
      <Icon name={icon ?? TONES[tone].icon} color={color} />
      <View className="flex-1 gap-1">
        {title ? (
          <Text variant="small" weight="bold" color={color}>
            {title}
          </Text>
        ) : null}
        <Text variant="small">{message}</Text>
        {children ? <View className="gap-2 pt-2">{children}</View> : null}
      </View>
      {onPress && <Icon name="chevron-forward" color="muted" />}
    </View>
  );
  return onPress ? (
    <Pressable role="button" onPress={() => onPress()} className="active:opacity-70">
      {notice}
    </Pressable>
  ) : (
    notice
  );
}
