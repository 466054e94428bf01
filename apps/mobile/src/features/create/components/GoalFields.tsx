import { goalOn, PRESETS } from "@step-league/core";
import type { ReactElement } from "react";
import { Section } from "@/shared/components/layout/Section";
import { Card } from "@/shared/components/ui/Card";
import { Figures } from "@/shared/components/ui/Figures";
import { Segmented } from "@/shared/components/ui/Segmented";
import { Text } from "@/shared/components/ui/Text";
import { formatNumber, plural } from "@/shared/format/numbers";
import type { Form } from "@/shared/hooks/useForm";
import { curveOfDraft, typedCurve, type Draft } from "../services/draft";
import { CustomGoals } from "./CustomGoals";
import { GoalChart } from "./GoalChart";

const PRESET_OPTIONS = [
  { value: "sprint", label: "Sprint" },
  { value: "classic", label: "Classic" },
  { value: "climb", label: "Climb" },
  { value: "custom", label: "Custom" },
] as const;

export function GoalFields({ form }: { form: Form<Draft> }): ReactElement {
  const curve = curveOfDraft(form.values);
  return (
    <Section title="Goals">
      <Segmented
        label="Preset"
        options={PRESET_OPTIONS}
        value={form.values.preset}
        onChange={(preset) => form.set({ preset, ...(preset !== "custom" && typedCurve(PRESETS[preset])) })}
      />
      <Card className="gap-4">
        {form.values.preset === "custom" && <CustomGoals form={form} />}
        {curve ? (
          <>
            <Figures
              figures={[
                { label: "Length", value: plural(curve.durationDays, "day") },
                { label: "Each day", value: `+${formatNumber(curve.dailyIncrement)}` },
                { label: "Last goal", value: formatNumber(goalOn(curve, curve.durationDays)) },
              ]}
            />
            <GoalChart curve={curve} />
          </>
        ) : (
          <Text variant="small" color="muted">
            The chart appears once all three are in range.
          </Text>
        )}
      </Card>
    </Section>
  );
}
