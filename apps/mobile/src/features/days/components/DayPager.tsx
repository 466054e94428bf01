import type { Day } from "@step-league/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "@/shared/components/ui/Card";
import { IconButton } from "@/shared/components/ui/IconButton";
import { Text } from "@/shared/components/ui/Text";
import { formatDate } from "@/shared/format/dates";
import { formatNumber } from "@/shared/format/numbers";

export interface DayPagerProps {
  day: Day;
  dayCount: number;
  onTurn: (dayIndex: number) => void;
}

export function DayPager({ day: { dayIndex, date, goal }, dayCount, onTurn }: DayPagerProps): ReactElement {
  return (
    <Card flush className="flex-row items-center p-2">
      <IconButton
        plain
        icon="chevron-back"
        label="Previous day"
        disabled={dayIndex <= 1}
        onPress={() => onTurn(dayIndex - 1)}
      />
      <View className="flex-1 items-center">
        <Text role="heading" aria-level={2} weight="bold" className="uppercase tracking-widest">
          Day {dayIndex}
        </Text>
        <Text variant="small" color="muted" className="text-center">
          {formatDate(date)} · Goal {formatNumber(goal)}
        </Text>
      </View>
      <IconButton
        plain
        icon="chevron-forward"
        label="Next day"
        disabled={dayIndex >= dayCount}
        onPress={() => onTurn(dayIndex + 1)}
      />
    </Card>
  );
}
