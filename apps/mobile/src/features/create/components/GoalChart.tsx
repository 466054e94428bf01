import { goalOn, type GoalCurve } from "@step-league/core";
import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { BarChart } from "@/shared/components/ui/BarChart";
import { Text } from "@/shared/components/ui/Text";
import { formatNumber } from "@/shared/format/numbers";
import { goalRange } from "../services/ruleWords";

/** The goal of every day: as bars, and as figures that scroll. */
export function GoalChart({ curve }: { curve: GoalCurve }): ReactElement {
  const days = Array.from({ length: curve.durationDays }, (_, index) => ({
    label: String(index + 1),
    value: goalOn(curve, index + 1),
  }));
  return (
    <View className="gap-3">
      <BarChart label={`Daily goals: ${goalRange(curve)}`} bars={days} height={96} />
      <ScrollView
        horizontal
        tabIndex={0}
        role="group"
        aria-label="Goal for each day"
        contentContainerClassName="gap-2 pb-1"
      >
        {days.map(({ label, value }) => (
          <View key={label} accessible className="rounded-md bg-raised px-3 py-2">
            <Text variant="caption" color="muted">
              Day {label}
            </Text>
            <Text variant="small" weight="bold" tabular>
              {formatNumber(value)}
            </Text>
          </View>
        ))}
      </ScrollView>
    </View>
  );
}
