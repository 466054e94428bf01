import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { messageOf } from "@/shared/api/ApiError";
import { toast } from "@/shared/components/feedback/toast";
import { SwitchRow } from "@/shared/components/ui/SwitchRow";
import { useSession } from "@/state/session.store";
import { changeProfile } from "../api/profile.api";

export function AnonymousSwitch(): ReactElement {
  const anonymous = useSession((session) => session.user?.anonymousOnLive ?? false);
  const change = useMutation({
    mutationFn: (anonymousOnLive: boolean) => changeProfile({ anonymousOnLive }),
    onError: (error) => toast.error(messageOf(error)),
  });
  return (
    <SwitchRow
      title="Hide me on live pages"
      subtitle={'Spectators see "Player 7" and no photo.'}
      value={change.isPending ? change.variables : anonymous}
      onChange={change.mutate}
    />
  );
}
