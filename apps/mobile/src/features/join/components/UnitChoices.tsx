import { UNIT_SIZE, type Mode } from "@step-league/core";
import type { ReactElement, ReactNode } from "react";
import { ChoiceRow } from "@/shared/components/ui/ChoiceRow";
import { RowGroup } from "@/shared/components/ui/RowGroup";
import { MODE_NAMES } from "@/shared/format/modes";
import { hasFreeSeat } from "../hooks/useJoin";

interface UnitChoicesProps {
  mode: Mode;
  units: readonly { id: string; name: string; size: number }[];
  selectedId: string;
  /** The unit that the player is in now. */
  currentId?: string;
  onSelect: (unitId: string) => void;
  /** A further ChoiceRow, after the units. */
  children?: ReactNode;
}

/** The units that have room. */
export function UnitChoices({
  mode,
  units,
  selectedId,
  currentId,
  onSelect,
  children,
}: UnitChoicesProps): ReactElement {
  return (
    <RowGroup role="radiogroup" aria-label={MODE_NAMES[mode]}>
      {units
        .filter((unit) => unit.id === currentId || hasFreeSeat(unit, mode))
        .map((unit) => (
          <ChoiceRow
            key={unit.id}
            title={unit.name}
            subtitle={`${unit.size} of ${UNIT_SIZE[mode].max} seats taken`}
            selected={unit.id === selectedId}
            onPress={() => onSelect(unit.id)}
          />
        ))}
      {children}
    </RowGroup>
  );
}
