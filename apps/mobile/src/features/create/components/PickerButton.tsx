import type { ReactElement } from "react";
import { Pressable } from "react-native";
import { Icon, type IconName } from "@/shared/components/ui/Icon";
import { Text } from "@/shared/components/ui/Text";

interface PickerButtonProps {
  label: string;
  value: string;
  icon: IconName;
  onPress: () => void;
}

/** Looks like a field, and opens a picker. */
export function PickerButton({ label, value, icon, onPress }: PickerButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-3 rounded-lg bg-raised px-3 active:opacity-70"
    >
      <Icon name={icon} color="muted" />
      <Text className="flex-1">{value}</Text>
      <Icon name="chevron-down" size={18} color="muted" />
    </Pressable>
  );
}
