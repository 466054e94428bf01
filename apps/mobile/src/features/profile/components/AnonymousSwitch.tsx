import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { messageOf } from "@/shared/api/ApiError";
import { toast } from "@/shared/components/feedback/toast";
import type { IconName } from "@/shared/components/ui/Icon";
import { SwitchRow } from "@/shared/components/ui/SwitchRow";
import { useSession } from "@/state/session.store";
import { changeProfile } from "../api/profile.api";

export function AnonymousSwitch({ icon }: { icon?: IconName }): ReactElement {
  const anonymous = useSession((session) => session.user?.anonymousOnLive ?? false);
  const change = useMutation({
    mutationFn: (anonymousOnLive: boolean) => changeProfile({ anonymousOnLive }),
    onError: (error) => toast.error(messageOf(error)),
  });
  return (
    <SwitchRow
      icon={icon}
      title="Hide me on live pages"
      subtitle={'Spectators see "Player 7" and no photo.'}
      value={change.isPending ? change.variables : anonymous}
      onChange={change.mutate}
    />
  );
}
