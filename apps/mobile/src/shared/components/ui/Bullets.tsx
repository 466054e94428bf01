import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "./Text";

export function Bullets({ items }: { items: readonly string[] }): ReactElement {
  return (
    <View role="list" className="gap-2">
      {items.map((item) => (
        <View key={item} role="listitem" className="flex-row gap-2">
          <Text aria-hidden variant="small" color="muted">
            •
          </Text>
          <Text variant="small" className="flex-1">
            {item}
          </Text>
        </View>
      ))}
    </View>
  );
}
