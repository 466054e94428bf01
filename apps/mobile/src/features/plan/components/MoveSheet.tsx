import { MINUTE_MS, spanOf, WALK_RULES, type Span } from "@step-league/core";
import { useState, type ReactElement } from "react";
import { Sheet } from "@/shared/components/layout/Sheet";
import { SheetActions } from "@/shared/components/layout/SheetActions";
import { Stepper } from "@/shared/components/ui/Stepper";
import { formatTime } from "@/shared/format/dates";
import type { PlannedWalk } from "../services/walks";

interface MoveSheetProps {
  walk: PlannedWalk;
  hours: Span;
  working: boolean;
  onMove: (start: number) => void;
  onClose: () => void;
}

/** Moves a walk without dragging. */
export function MoveSheet({ walk, hours, working, onMove, onClose }: MoveSheetProps): ReactElement {
  const [start, setStart] = useState(walk.start);
  const range = {
    value: start,
    min: hours.start,
    max: hours.end - (spanOf(walk).end - walk.start),
    onChange: setStart,
  };
  return (
    <Sheet
      visible
      title={`Move the ${formatTime(walk.start)} walk`}
      onClose={onClose}
      footer={
        <SheetActions
          label={`Move to ${formatTime(start)}`}
          loading={working}
          onConfirm={() => onMove(start)}
          onCancel={onClose}
        />
      }
    >
      <Stepper
        label="Hour"
        {...range}
        step={60 * MINUTE_MS}
        format={(time) => formatTime(time).slice(0, 2)}
      />
      <Stepper
        label="Minute"
        {...range}
        step={WALK_RULES.gridMinutes * MINUTE_MS}
        format={(time) => formatTime(time).slice(3)}
      />
    </Sheet>
  );
}
