import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { Screen } from "../layout/Screen";
import { QueryView } from "./QueryView";

interface PendingScreenProps {
  title: string;
  query: UseQueryResult<unknown>;
  skeleton: ReactNode;
}

/** A screen whose header and footer need data that has not come, or could not. */
export function PendingScreen({ title, query, skeleton }: PendingScreenProps): ReactElement {
  return (
    <Screen title={title}>
      <QueryView query={query} skeleton={skeleton}>
        {() => skeleton}
      </QueryView>
    </Screen>
  );
}
