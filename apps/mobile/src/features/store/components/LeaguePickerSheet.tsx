import { passesGainedWithPro, TIERS, type League } from "@step-league/core";
import type { ReactElement } from "react";
import { Sheet } from "@/shared/components/layout/Sheet";
import { ListRow } from "@/shared/components/ui/ListRow";
import { RowGroup } from "@/shared/components/ui/RowGroup";
import { Text } from "@/shared/components/ui/Text";

interface LeaguePickerSheetProps {
  leagues: League[];
  /** Says what picking a league does: pay, or spend a credit. */
  message: string;
  onPick: (leagueId: string) => void;
  /** Offers to keep the purchase as a credit. */
  onKeep?: () => void;
  onClose: () => void;
}

function gainOf(league: League): string {
  if (league.state === "finished") return "Finished. Gains the season recap.";
  if (league.isPro) return "In the lobby. Stays Pro even if your Host Pro ends first.";
  if (league.state === "lobby") {
    return `In the lobby. Up to ${TIERS.pro.playerCap} players, ${TIERS.pro.passesPerPlayer} passes each.`;
  }
  const passes = passesGainedWithPro(league.passesPerPlayer);
  return passes > 0
    ? `Running. Players still in get ${passes} more passes, usable from tomorrow.`
    : "Running with no passes. Gains the season recap.";
}

export function LeaguePickerSheet({
  leagues,
  message,
  onPick,
  onKeep,
  onClose,
}: LeaguePickerSheetProps): ReactElement {
  return (
    <Sheet visible title="Which league?" onClose={onClose}>
      <Text color="muted">{message}</Text>
      <RowGroup>
        {leagues.map((league) => (
          <ListRow
            key={league.id}
            icon="trophy-outline"
            title={league.name}
            subtitle={gainOf(league)}
            onPress={() => onPick(league.id)}
          />
        ))}
        {onKeep && (
          <ListRow
            icon="ticket-outline"
            color="accent"
            title="Keep it as a credit"
            subtitle="Use it on any league, whenever you like."
            onPress={onKeep}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
