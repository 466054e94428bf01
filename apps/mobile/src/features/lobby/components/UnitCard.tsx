import { UNIT_SIZE, type BoardUnit, type Mode } from "@step-league/core";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { IconButton } from "@/shared/components/ui/IconButton";
import { RowGroup } from "@/shared/components/ui/RowGroup";
import { StatusDot } from "@/shared/components/ui/StatusDot";
import { Text } from "@/shared/components/ui/Text";

interface UnitCardProps {
  unit: BoardUnit;
  mode: Mode;
  onEdit?: () => void;
  /** The members' rows. */
  children: ReactNode;
}

export function UnitCard({ unit, mode, onEdit, children }: UnitCardProps): ReactElement {
  const { min, max } = UNIT_SIZE[mode];
  const status =
    unit.size === 0
      ? ({ label: "Empty", color: "muted" } as const)
      : unit.size < min
        ? ({ label: `Needs ${min - unit.size} more`, color: "warning" } as const)
        : ({ label: "Ready", color: "success" } as const);
  return (
    <RowGroup role="group" aria-label={unit.name}>
      <View className="flex-row items-center gap-2 bg-raised/50 py-3 pl-4 pr-2">
        <View className="flex-1">
          <Text role="heading" aria-level={3} weight="bold" numberOfLines={2}>
            {unit.name}
          </Text>
          <View className="flex-row flex-wrap gap-x-3">
            <Text variant="small" color="muted">
              {unit.size} of {max}
            </Text>
            <StatusDot {...status} />
          </View>
        </View>
        {onEdit && (
          <IconButton plain icon="pencil" color="muted" label={`Edit ${unit.name}`} onPress={onEdit} />
        )}
      </View>
      {children}
    </RowGroup>
  );
}
