import { hasBegun, walkingHours, type WalkPlan } from "@step-league/core";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Sheet } from "@/shared/components/layout/Sheet";
import { Button } from "@/shared/components/ui/Button";
import { Card } from "@/shared/components/ui/Card";
import { RowText } from "@/shared/components/ui/RowText";
import { plural } from "@/shared/format/numbers";
import { deviceZone } from "@/shared/platform/deviceZone";
import { usePlanner } from "../hooks/usePlanner";
import type { PlannedWalk } from "../services/walks";
import { MoveSheet } from "./MoveSheet";
import { PlanForm } from "./PlanForm";
import { PlanNotices } from "./PlanNotices";
import { Timeline } from "./Timeline";
import { shownHours } from "./timeScale";
import { WalkBlock } from "./WalkBlock";

interface DayPlanProps {
  date: string;
  now: number;
  plan: WalkPlan | null;
  checking: boolean;
}

export function DayPlan({ date, now, plan, checking }: DayPlanProps): ReactElement {
  const planner = usePlanner(date, plan, checking);
  const [replanning, setReplanning] = useState(false);
  const [moving, setMoving] = useState<PlannedWalk | null>(null);
  const hours = walkingHours({ date, timezone: deviceZone() });
  const shown = shownHours(hours, Math.min(now, planner.walks[0]?.start ?? now));
  const ahead = planner.walks.filter((walk) => !hasBegun(walk, now));

  const form = (
    <PlanForm
      initial={ahead[0] && { count: ahead.length, minutes: ahead[0].minutes }}
      working={planner.working}
      onSubmit={(wish) => void planner.plan(wish).then(() => setReplanning(false))}
    />
  );

  return (
    <>
      <Card>
        {ahead.length === 0 ? (
          form
        ) : (
          <View className="flex-row items-center gap-3">
            <RowText title={`${plural(ahead.length, "walk")} to go`} subtitle="Drag a walk to move it." />
            <Button compact variant="secondary" label="Plan again" onPress={() => setReplanning(true)} />
          </View>
        )}
      </Card>
      <PlanNotices planner={planner} />
      <Timeline hours={shown} now={now} meetings={planner.meetings}>
        {planner.walks.map((walk) => (
          <WalkBlock
            key={walk.id}
            walk={walk}
            dayStart={shown.start}
            begun={hasBegun(walk, now)}
            disabled={planner.working}
            onDrop={(start) => planner.move(walk, start)}
            onEdit={() => setMoving(walk)}
          />
        ))}
      </Timeline>
      <Sheet visible={replanning} title="Plan again" onClose={() => setReplanning(false)}>
        {form}
      </Sheet>
      {moving ? (
        <MoveSheet
          walk={moving}
          hours={hours}
          working={planner.working}
          onMove={(start) => void planner.move(moving, start).then(() => setMoving(null))}
          onClose={() => setMoving(null)}
        />
      ) : null}
    </>
  );
}
