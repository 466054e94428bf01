import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "../ui/Button";

interface SheetActionsProps {
  label: string;
  onConfirm: () => void;
  onCancel: () => void;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  disabled?: boolean;
}

/** Cancel at one third, the action at two. */
export function SheetActions({
  label,
  onConfirm,
  onCancel,
  cancelLabel = "Cancel",
  destructive,
  loading,
  disabled,
}: SheetActionsProps): ReactElement {
  return (
    <View className="flex-row gap-3">
      <Button label={cancelLabel} variant="secondary" onPress={onCancel} className="min-w-[30%]" />
      <Button
        label={label}
        variant={destructive ? "danger" : "primary"}
        loading={loading}
        disabled={disabled}
        onPress={onConfirm}
        className="flex-1"
      />
    </View>
  );
}
