import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { ProOfferSheet } from "@/features/store/components/ProOfferSheet";
import { hasCode, messageOf } from "@/shared/api/ApiError";
import { toast } from "@/shared/components/feedback/toast";
import { Button } from "@/shared/components/ui/Button";
import { Text } from "@/shared/components/ui/Text";
import { leagueRoute } from "@/shared/config/routes";
import { startRematch } from "../api/rematch.api";

export function RematchButton({ leagueId }: { leagueId: string }): ReactElement {
  const [needsPro, setNeedsPro] = useState(false);
  const rematch = useMutation({
    mutationFn: () => startRematch(leagueId),
    onSuccess: (lobby) => router.replace(leagueRoute(lobby)),
    onError: (error) => (hasCode(error, "PRO_REQUIRED") ? setNeedsPro(true) : toast.error(messageOf(error))),
  });
  return (
    <>
      <Button label="Rematch" icon="repeat" loading={rematch.isPending} onPress={() => rematch.mutate()} />
      <Text variant="caption" color="muted" className="-mt-1 text-center">
        Same settings, offered on every player’s Home.
      </Text>
      <ProOfferSheet
        visible={needsPro}
        onClose={() => setNeedsPro(false)}
        onBought={() => {
          setNeedsPro(false);
          rematch.mutate();
        }}
      />
    </>
  );
}
