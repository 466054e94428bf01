import type { Board, BoardMember, BoardUnit } from "@step-league/core";
import { useState, type ReactElement } from "react";
import { UnitChoices } from "@/features/join/components/UnitChoices";
import { ConfirmSheet } from "@/shared/components/layout/ConfirmSheet";
import { Button } from "@/shared/components/ui/Button";
import { Field } from "@/shared/components/ui/Field";
import { moveMember, removeMember } from "../api/lobby.api";
import { listedUnits } from "../services/roster";

interface MemberSheetProps {
  board: Board;
  member: BoardMember;
  unit: BoardUnit;
  /** Not for the viewer's own seat, which is left, not removed. */
  removable: boolean;
  onClose: () => void;
}

/** Moves a player or removes them. It is one sheet throughout: iOS can't open one while another closes. */
export function MemberSheet({ board, member, unit, removable, onClose }: MemberSheetProps): ReactElement {
  const { id, mode } = board.league;
  const [removing, setRemoving] = useState(mode === "solo");
  const [unitId, setUnitId] = useState(unit.id);
  const units = listedUnits(board, member.userId ?? undefined, "");

  if (removing) {
    return (
      <ConfirmSheet
        visible
        title={`Remove ${member.displayName}?`}
        message="Their seat is freed, and they can't join again unless you allow them back."
        confirmLabel="Remove"
        destructive
        onConfirm={() => removeMember(id, member.id)}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmSheet
      visible
      title={member.displayName}
      confirmLabel="Move"
      disabled={unitId === unit.id}
      onConfirm={() => moveMember(id, member.id, unitId)}
      onClose={onClose}
    >
      <Field label="Move to" hint={`Only ${mode}s with a free seat are listed.`}>
        <UnitChoices mode={mode} units={units} currentId={unit.id} selectedId={unitId} onSelect={setUnitId} />
      </Field>
      {removable && (
        <Button
          label="Remove from the league"
          icon="person-remove-outline"
          variant="danger"
          compact
          onPress={() => setRemoving(true)}
        />
      )}
    </ConfirmSheet>
  );
}
