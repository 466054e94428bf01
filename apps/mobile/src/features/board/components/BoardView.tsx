import type { Board } from "@step-league/core";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { ChampionCard } from "@/features/champion/components/ChampionCard";
import { Mountain } from "@/features/mountain/components/Mountain";
import { Card } from "@/shared/components/ui/Card";
import { useIsWide } from "../hooks/useIsWide";
import { useOpenPlayer } from "../hooks/useOpenPlayer";
import { useSeat } from "../hooks/useSeat";
import { useShownBoard } from "../hooks/useShownBoard";
import { BoardTiles } from "./BoardTiles";
import { DayNotices } from "./DayNotices";
import { Standings } from "./Standings";
import { StatusCard } from "./StatusCard";

interface BoardViewProps {
  todays: Board;
  syncStatus: ReactNode;
  onRefresh: () => Promise<unknown>;
}

/** On a phone, one column with the answer first. On a wide screen, the mountain beside the list. */
export function BoardView({ todays, syncStatus, onRefresh }: BoardViewProps): ReactElement {
  const { board, choice } = useShownBoard(todays);
  const seat = useSeat(board);
  const openPlayer = useOpenPlayer();
  const wide = useIsWide();
  const finished = board.league.state === "finished";

  const summary = finished ? <ChampionCard board={board} /> : <StatusCard board={board} seat={seat} />;
  const tiles = !finished && <BoardTiles board={board} />;
  const notices = (
    <>
      <DayNotices board={board} choice={choice} />
      {seat && !finished && syncStatus}
    </>
  );
  const mountain = (
    <Card flush className={wide ? "flex-1" : "h-[340px]"}>
      <Mountain board={board} viewerMembershipId={seat?.member.id ?? null} onOpenPlayer={openPlayer} />
    </Card>
  );
  const list = { board, seat, choice, onRefresh };

  if (!wide) {
    return (
      <Standings
        {...list}
        top={
          <>
            {summary}
            {notices}
            {tiles}
            {mountain}
          </>
        }
      />
    );
  }
  return (
    <View className="flex-1 flex-row">
      <View className="flex-1 gap-3 pb-5 pl-5 pt-1">
        <View className="flex-row gap-3">
          <View className="flex-1">{summary}</View>
          {tiles && <View className="hidden w-[45%] xl:flex">{tiles}</View>}
        </View>
        {notices}
        {mountain}
      </View>
      <View className="w-[34%] min-w-[420px]">
        <Standings {...list} />
      </View>
    </View>
  );
}
