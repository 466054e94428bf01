import { useQuery } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { QueryView } from "@/shared/components/feedback/QueryView";
import { Skeleton } from "@/shared/components/feedback/Skeleton";
import { Screen } from "@/shared/components/layout/Screen";
import { journeyQuery } from "../api/journey.api";
import { JourneyProgress } from "./JourneyProgress";
import { RoutePlanner } from "./RoutePlanner";

export function JourneyScreen(): ReactElement {
  const query = useQuery(journeyQuery);
  const [leftBehind, setLeftBehind] = useState<string>();
  const journey = query.data;

  if (journey === undefined) {
    const skeleton = (
      <>
        <Skeleton className="h-72 rounded-xl" />
        <Skeleton className="h-32 rounded-xl" />
      </>
    );
    return (
      <Screen title="Journey" width="wide">
        <QueryView query={query} skeleton={skeleton}>
          {() => null}
        </QueryView>
      </Screen>
    );
  }
  if (journey === null || journey.id === leftBehind) return <RoutePlanner />;
  return <JourneyProgress key={journey.id} journey={journey} onPlanNext={() => setLeftBehind(journey.id)} />;
}
