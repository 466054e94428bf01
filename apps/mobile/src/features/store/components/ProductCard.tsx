import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/shared/components/ui/Card";
import type { IconName } from "@/shared/components/ui/Icon";
import { IconCircle } from "@/shared/components/ui/IconCircle";
import { Text } from "@/shared/components/ui/Text";
import type { ColorName } from "@/shared/theme/tokens";

interface ProductCardProps {
  icon: IconName;
  color: ColorName;
  title: string;
  /** How it is sold, until there is something owned to say in its place. */
  kind: string;
  owned: string | null;
  description: string;
  children: ReactNode;
}

export function ProductCard({
  icon,
  color,
  title,
  kind,
  owned,
  description,
  children,
}: ProductCardProps): ReactElement {
  return (
    <Card role="group" aria-label={title} className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconCircle icon={icon} color={color} />
        <View className="flex-1">
          <Text role="heading" aria-level={2} variant="subheading">
            {title}
          </Text>
          <Text variant="small" color={owned ? "success" : "muted"} weight={owned ? "semibold" : "regular"}>
            {owned ?? kind}
          </Text>
        </View>
      </View>
      <Text variant="small">{description}</Text>
      {children}
    </Card>
  );
}
