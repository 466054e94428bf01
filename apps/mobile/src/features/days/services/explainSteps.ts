import type { Contribution } from "@step-league/core";
import { formatDateTime } from "@/shared/format/dates";
import { formatNumber } from "@/shared/format/numbers";

/** "Apple Watch, arrived Thu 7 Jan, 08:12". Null on the live page, which is told neither. */
export function arrivalNote({ sourceName, arrivedAt }: Contribution): string | null {
  return arrivedAt
    ? `${sourceName ? `${sourceName}, arrived` : "Arrived"} ${formatDateTime(arrivedAt)}`
    : null;
}

export function lateNote({ lateSteps }: Contribution): string | null {
  return lateSteps === null ? null : `${formatNumber(lateSteps)} arrived after the close`;
}
