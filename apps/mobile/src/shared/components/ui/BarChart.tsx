import type { ReactElement } from "react";
import { View, type DimensionValue } from "react-native";
import { colors, type ColorName } from "@/shared/theme/tokens";
import { Text } from "./Text";

export interface Bar {
  /** Written under the bar, where there is room. */
  label: string;
  value: number;
  color?: ColorName;
  /** Drawn as a line across the bar's column. */
  target?: number;
}

interface BarChartProps {
  /** What the chart shows, for those who cannot see it. */
  label: string;
  bars: readonly Bar[];
  height?: number;
  /** Writes each value over its bar. For small counts. */
  showValues?: boolean;
}

const MAX_LABELS = 8;

export function BarChart({ label, bars, height = 120, showValues = false }: BarChartProps): ReactElement {
  const top = Math.max(1, ...bars.map((bar) => Math.max(bar.value, bar.target ?? 0)));
  const share = (value: number): DimensionValue => `${(value / top) * 100}%`;
  const labelEvery = Math.ceil(bars.length / MAX_LABELS);
  return (
    <View accessible role="img" aria-label={label} className={`flex-row ${showValues ? "pt-4" : ""}`}>
      {bars.map((bar, index) => (
        <View key={bar.label} className="min-w-0 flex-1 items-center gap-1">
          <View className="w-full items-center justify-end border-b border-raised" style={{ height }}>
            {showValues && bar.value > 0 && (
              <Text
                variant="caption"
                weight="bold"
                allowFontScaling={false}
                className="absolute w-8 text-center"
                style={{ bottom: share(bar.value) }}
              >
                {bar.value}
              </Text>
            )}
            <View
              className="w-3/4 max-w-12 rounded-t-sm"
              style={{ height: share(bar.value), backgroundColor: colors[bar.color ?? "brand"] }}
            />
            {bar.target !== undefined && (
              <View className="absolute -mb-px h-0.5 w-full bg-ink" style={{ bottom: share(bar.target) }} />
            )}
          </View>
          {index % labelEvery === 0 && (
            <Text variant="caption" color="muted" allowFontScaling={false} className="w-8 text-center">
              {bar.label}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}
