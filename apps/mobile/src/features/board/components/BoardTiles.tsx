import { goalOn, type Board } from "@step-league/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { MetricTile } from "@/shared/components/ui/MetricTile";
import { formatNumber, plural } from "@/shared/format/numbers";
import { standingsRows } from "../services/standings";
import { UNIT_NOUN } from "../services/wording";

export function BoardTiles({ board }: { board: Board }): ReactElement {
  const { league, day } = board;
  const units = standingsRows(board);
  const stillIn = units.filter(({ unit }) => unit.status === "in").length;
  const lastGoal = goalOn(league, league.durationDays);
  return (
    <View className="grow flex-row gap-3">
      <MetricTile
        icon="flag"
        label={`Day ${day.dayIndex} goal`}
        value={formatNumber(day.goal)}
        progress={day.dayIndex / league.durationDays}
        caption={lastGoal > day.goal ? `Rises to ${formatNumber(lastGoal)}` : "Steps per player"}
      />
      <MetricTile
        icon="people"
        label={league.state === "lobby" ? "Joined" : "Still in"}
        value={formatNumber(stillIn)}
        progress={stillIn / units.length}
        caption={`of ${plural(units.length, UNIT_NOUN[league.mode])}`}
      />
    </View>
  );
}
