import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { QueryView } from "@/shared/components/feedback/QueryView";
import { Skeleton } from "@/shared/components/feedback/Skeleton";
import { Screen } from "@/shared/components/layout/Screen";
import { routes } from "@/shared/config/routes";
import { formatDate, localDate } from "@/shared/format/dates";
import { useNow } from "@/shared/hooks/useNow";
import { planQuery } from "../api/plan.api";
import { DayPlan } from "./DayPlan";

export function PlanScreen(): ReactElement {
  const now = useNow();
  const date = localDate(now);
  const query = useQuery(planQuery(date));
  return (
    <Screen title="Plan day" subtitle={formatDate(date)} back={routes.home}>
      <QueryView
        query={query}
        skeleton={
          <>
            <Skeleton className="h-48 rounded-xl" />
            <Skeleton className="h-96 rounded-xl" />
          </>
        }
      >
        {(plan) => <DayPlan key={date} date={date} now={now} plan={plan} checking={query.isFetching} />}
      </QueryView>
    </Screen>
  );
}
