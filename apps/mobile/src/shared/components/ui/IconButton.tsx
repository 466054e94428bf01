import type { ReactElement } from "react";
import { Pressable } from "react-native";
import type { ColorName } from "@/shared/theme/tokens";
import { Icon, type IconName } from "./Icon";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** No ground of its own. */
  plain?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, plain, disabled }: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-lg active:opacity-70 ${plain ? "" : "bg-raised"}`}
    >
      <Icon name={icon} color={disabled ? "outline" : color} />
    </Pressable>
  );
}
