import type { Board, BoardUnit } from "@step-league/core";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Section } from "@/shared/components/layout/Section";
import { Button } from "@/shared/components/ui/Button";
import { Card } from "@/shared/components/ui/Card";
import { RowGroup } from "@/shared/components/ui/RowGroup";
import { Text } from "@/shared/components/ui/Text";
import { TextField } from "@/shared/components/ui/TextField";
import { countPlayers, listedUnits, type LobbyDialog } from "../services/roster";
import { MemberRow } from "./MemberRow";
import { UnitCard } from "./UnitCard";

interface RosterProps {
  board: Board;
  viewerId: string | undefined;
  onOpen: (dialog: LobbyDialog) => void;
}

const SEARCH_FROM = 12;

export function Roster({ board, viewerId, onOpen }: RosterProps): ReactElement {
  const { mode, hostId, playerCap } = board.league;
  const [search, setSearch] = useState("");
  const hosting = hostId === viewerId;
  const solo = mode === "solo";
  const players = countPlayers(board);
  const units = listedUnits(board, viewerId, search);

  const rowsOf = (unit: BoardUnit): ReactElement[] =>
    unit.members.map((member) => {
      const isViewer = member.userId === viewerId;
      const manageable = isViewer ? !solo : hosting;
      return (
        <MemberRow
          key={member.id}
          member={member}
          isHost={member.userId === hostId}
          isViewer={isViewer}
          onManage={manageable ? () => onOpen({ kind: "member", memberId: member.id }) : undefined}
        />
      );
    });

  return (
    <Section
      title="Players"
      aside={
        <Text variant="small" weight="semibold" tabular aria-live="polite">
          {players} of {playerCap}
        </Text>
      }
    >
      {hosting && !solo && (
        <View className="flex-row gap-2">
          <Button
            label={`New ${mode}`}
            icon="add"
            variant="secondary"
            compact
            className="flex-1"
            onPress={() => onOpen({ kind: "unit", unitId: null })}
          />
          <Button
            label="Fill evenly"
            icon="shuffle"
            variant="secondary"
            compact
            className="flex-1"
            disabled={players < 2}
            onPress={() => onOpen({ kind: "fill" })}
          />
        </View>
      )}
      {(players >= SEARCH_FROM || search !== "") && (
        <TextField
          label="Find a player"
          hideLabel
          placeholder="Find a player"
          icon="search"
          autoCorrect={false}
          value={search}
          onChangeText={setSearch}
        />
      )}
      {units.length === 0 ? (
        <Card>
          <Text color="muted" className="text-center">
            {search
              ? "Nobody here has that name."
              : "Nobody has joined yet. Share the code, and players appear here as they join."}
          </Text>
        </Card>
      ) : solo ? (
        <RowGroup>{units.flatMap(rowsOf)}</RowGroup>
      ) : (
        units.map((unit) => (
          <UnitCard
            key={unit.id}
            unit={unit}
            mode={mode}
            onEdit={hosting ? () => onOpen({ kind: "unit", unitId: unit.id }) : undefined}
          >
            {rowsOf(unit)}
          </UnitCard>
        ))
      )}
    </Section>
  );
}
