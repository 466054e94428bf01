import type { LobbyCheck } from "@step-league/core";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { messageOf } from "@/shared/api/ApiError";
import { toast } from "@/shared/components/feedback/toast";
import { Section } from "@/shared/components/layout/Section";
import { Button } from "@/shared/components/ui/Button";
import { ListRow } from "@/shared/components/ui/ListRow";
import { RowGroup } from "@/shared/components/ui/RowGroup";
import { allowBack } from "../api/lobby.api";

export function RemovedPlayers({
  leagueId,
  removed,
}: {
  leagueId: string;
  removed: LobbyCheck["removed"];
}): ReactElement | null {
  const allow = useMutation({
    mutationFn: (removalId: string) => allowBack(leagueId, removalId),
    onSuccess: () => toast.success("They can join again with the code."),
    onError: (error) => toast.error(messageOf(error)),
  });
  if (removed.length === 0) return null;
  return (
    <Section title="Removed">
      <RowGroup>
        {removed.map(({ id, displayName }) => (
          <ListRow
            key={id}
            title={displayName}
            trailing={
              <Button
                label="Allow back"
                aria-label={`Allow back ${displayName}`}
                variant="secondary"
                compact
                loading={allow.isPending && allow.variables === id}
                onPress={() => allow.mutate(id)}
              />
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
