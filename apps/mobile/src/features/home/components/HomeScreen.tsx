import type { ReactElement } from "react";
import { Screen } from "@/shared/components/layout/Screen";
import { Text } from "@/shared/components/ui/Text";
import { useSession } from "@/state/session.store";

export function HomeScreen(): ReactElement {
  const name = useSession((session) => session.user?.displayName);
  return (
    <Screen title="Home" back={false}>
      <Text variant="title">Hello, {name}</Text>
    </Screen>
  );
}
