import { useState, type ReactElement, type ReactNode } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { colors, typeScale } from "@/shared/theme/tokens";
import { Field, type FieldProps } from "./Field";
import { Icon, type IconName } from "./Icon";

interface TextFieldProps extends FieldProps, Omit<TextInputProps, "style"> {
  icon?: IconName;
  /** Tall, with spaced bold letters. */
  code?: boolean;
  trailing?: ReactNode;
  /** Marks the field as wrong when its error is shown elsewhere. */
  invalid?: boolean;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  className,
  icon,
  code = false,
  trailing,
  invalid = Boolean(error),
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const border = invalid ? "border-danger" : focused ? "border-brand" : "border-raised";
  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error} className={className}>
      <View className={`flex-row items-center gap-3 rounded-lg border bg-raised px-3 ${border}`}>
        {icon && <Icon name={icon} color={focused ? "brand" : "muted"} />}
        <TextInput
          aria-label={label}
          aria-invalid={invalid}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.muted}
          selectionColor={colors.brand}
          className={`min-w-0 flex-1 text-ink ${code ? "min-h-[56px] font-bold tracking-[4px]" : "min-h-[46px]"}`}
          // No line height: it pushes an iPhone's text off centre.
          style={{ fontSize: typeScale[code ? "xl" : "base"][0] }}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {trailing}
      </View>
    </Field>
  );
}
