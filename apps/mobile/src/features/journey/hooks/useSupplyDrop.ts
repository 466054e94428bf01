import { SUPPLY_DROP_METERS } from "@step-league/core";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useRef } from "react";
import { entitlementsKey } from "@/features/store/api/store.api";
import { messageOf } from "@/shared/api/ApiError";
import { queryClient } from "@/shared/api/queryClient";
import { toast } from "@/shared/components/feedback/toast";
import { randomId } from "@/shared/platform/randomId";
import { spendSupplyDrop } from "../api/journey.api";
import { formatDistance } from "../services/route";

export function useSupplyDrop(journeyId: string): UseMutationResult<void, Error, void> {
  // Kept until a spend is known to have worked, so pressing again after a lost answer spends nothing more.
  const key = useRef<string>(undefined);
  return useMutation({
    mutationFn: () => spendSupplyDrop(journeyId, (key.current ??= randomId())),
    onSuccess: () => {
      key.current = undefined;
      toast.success(`The Supply Drop carried you ${formatDistance(SUPPLY_DROP_METERS)}.`);
    },
    onError: (error) => toast.error(messageOf(error)),
    onSettled: () => queryClient.invalidateQueries({ queryKey: entitlementsKey }),
  });
}
