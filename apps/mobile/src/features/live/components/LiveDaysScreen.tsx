import type { ReactElement } from "react";
import { DaysScreen } from "@/features/days/components/DaysScreen";
import { LiveHeader } from "./LiveHeader";

export function LiveDaysScreen(): ReactElement {
  return <DaysScreen header={<LiveHeader />} />;
}
