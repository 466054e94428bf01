import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Text } from "./Text";

export interface FieldProps {
  label: string;
  /** The label is then only spoken, as for a search box. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  className?: string;
}

/** A control's label above it, and its hint or error below. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  className = "",
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View className={`gap-2 ${className}`}>
      {!hideLabel && (
        <Text variant="small" weight="semibold" color="muted">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text role="alert" variant="small" color="danger">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
