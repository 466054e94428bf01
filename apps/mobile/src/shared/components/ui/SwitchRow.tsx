import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import type { IconName } from "./Icon";
import { IconCircle } from "./IconCircle";
import { ROW } from "./ListRow";
import { RowText } from "./RowText";

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so a thumb cannot miss it. */
export function SwitchRow({
  title,
  subtitle,
  icon,
  value,
  onChange,
  disabled,
}: SwitchRowProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={`${ROW} active:bg-raised`}
    >
      {icon && <IconCircle icon={icon} size={36} />}
      <RowText title={title} subtitle={subtitle} color={disabled ? "muted" : "ink"} />
      <View
        className={`w-12 rounded-full p-[3px] ${value ? "items-end bg-brand" : "items-start bg-outline"}`}
      >
        <View className={`h-[22px] w-[22px] rounded-full ${value ? "bg-page" : "bg-ink"}`} />
      </View>
    </Pressable>
  );
}
