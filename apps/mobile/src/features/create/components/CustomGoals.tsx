import { CUSTOM_RANGE } from "@step-league/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Field } from "@/shared/components/ui/Field";
import { TextField } from "@/shared/components/ui/TextField";
import { formatNumber } from "@/shared/format/numbers";
import type { Form } from "@/shared/hooks/useForm";
import type { Draft } from "../services/draft";

const FIELDS = [
  { name: "durationDays", label: "Days", width: "flex-[2]" },
  { name: "startGoal", label: "First goal", width: "flex-[3]" },
  { name: "dailyIncrement", label: "Daily rise", width: "flex-[3]" },
] as const;

/** Side by side, so that the chart stays in view. The errors get the full width, below. */
export function CustomGoals({ form }: { form: Form<Draft> }): ReactElement {
  const errors = FIELDS.flatMap(({ name }) => form.errorOf(name) ?? []);
  return (
    <Field label="Custom goals" hideLabel error={errors.join("\n")}>
      <View className="flex-row gap-2">
        {FIELDS.map(({ name, label, width }) => {
          const { error, ...field } = form.field(name);
          return (
            <TextField
              key={name}
              {...field}
              invalid={Boolean(error)}
              label={label}
              hint={CUSTOM_RANGE[name].map(formatNumber).join("–")}
              inputMode="numeric"
              selectTextOnFocus
              className={width}
            />
          );
        })}
      </View>
    </Field>
  );
}
