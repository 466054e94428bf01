import { Children, isValidElement, type ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { Card } from "./Card";

/** A card of rows with a line between each two. */
export function RowGroup({ children, ...props }: ViewProps): ReactElement {
  return (
    <Card flush {...props}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} className={index > 0 ? "border-t border-raised" : ""}>
            {row}
          </View>
        ))}
    </Card>
  );
}
