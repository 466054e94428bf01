import { SUPPLY_DROP_METERS } from "@step-league/core";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useEntitlements } from "@/features/store/hooks/useEntitlements";
import { Button } from "@/shared/components/ui/Button";
import { routes } from "@/shared/config/routes";
import { useSupplyDrop } from "../hooks/useSupplyDrop";
import { formatDistance } from "../services/route";

export function SupplyDropButton({ journeyId }: { journeyId: string }): ReactElement {
  const { data: entitlements, isLoading } = useEntitlements();
  const drop = useSupplyDrop(journeyId);
  const left = entitlements?.supplyDrops;
  if (left === 0) {
    return (
      <Button
        variant="secondary"
        icon="cube-outline"
        label="Get Supply Drops · 0 left"
        onPress={() => router.push(routes.store)}
      />
    );
  }
  return (
    <Button
      icon="cube"
      label={`Supply Drop +${formatDistance(SUPPLY_DROP_METERS)}${left === undefined ? "" : ` · ${left} left`}`}
      loading={isLoading || drop.isPending}
      onPress={drop.mutate}
    />
  );
}
