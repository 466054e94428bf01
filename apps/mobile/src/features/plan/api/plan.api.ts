import { storedPlanSchema, walkPlanSchema, type WalkPlan, type WalkSlot } from "@step-league/core";
import type { UseQueryOptions } from "@tanstack/react-query";
import { api } from "@/shared/api/client";
import { queryClient } from "@/shared/api/queryClient";

export function planQuery(date: string): UseQueryOptions<WalkPlan | null> {
  return {
    queryKey: ["plan", date],
    queryFn: async ({ signal }) => (await api.get(`/plans/${date}`, storedPlanSchema, { signal })).plan,
  };
}

export async function savePlan(date: string, walks: WalkSlot[]): Promise<WalkPlan> {
  const plan = await api.put(`/plans/${date}`, { walks }, walkPlanSchema);
  const { queryKey } = planQuery(date);
  // A read that began before the save would bring the old plan back.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, plan);
  return plan;
}
