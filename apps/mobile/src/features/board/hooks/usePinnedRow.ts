import { useCallback, useState } from "react";
import type { ViewToken } from "react-native";
import type { StandingsItem, StandingsRow } from "../services/standings";

interface PinnedRow {
  pinned: StandingsRow | undefined;
  onViewableItemsChanged: (change: { viewableItems: ViewToken<StandingsItem>[] }) => void;
}

/** The viewer's row, while other rows are on screen and theirs is not. */
export function usePinnedRow(items: readonly StandingsItem[], unitId: string | undefined): PinnedRow {
  const [inView, setInView] = useState<string[]>([]);
  // FlatList refuses a callback that changes.
  const onViewableItemsChanged = useCallback<PinnedRow["onViewableItemsChanged"]>(
    ({ viewableItems }) =>
      setInView(viewableItems.filter(({ item }) => item.kind === "unit").map(({ key }) => key)),
    [],
  );
  const own = items.find((item): item is StandingsRow => item.key === unitId);
  return {
    pinned: own && inView.length > 0 && !inView.includes(own.key) ? own : undefined,
    onViewableItemsChanged,
  };
}
