import type { ReactElement } from "react";
import { LeagueTabs } from "@/features/board/components/LeagueTabs";

/** The shared link is the Board itself. */
export function LiveTabs(): ReactElement {
  return <LeagueTabs boardRoute="index" />;
}
