import type { ReactElement } from "react";
import { BoardScreen } from "@/features/board/components/BoardScreen";
import { LiveHeader } from "./LiveHeader";

export function LiveBoardScreen(): ReactElement {
  return <BoardScreen header={<LiveHeader />} />;
}
