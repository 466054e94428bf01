import type { ReactElement } from "react";
import { Text } from "@/shared/components/ui/Text";
import type { Standing } from "../services/climb";
import { describeCount } from "../services/words";
import { Token } from "./Token";

interface CountProps {
  count: number;
  standing: Standing;
  cell: number;
  onOpen: () => void;
}

export function Count({ count, standing, cell, onOpen }: CountProps): ReactElement {
  return (
    <Token cell={cell} standing={standing} label={describeCount(count, standing)} onPress={onOpen}>
      <Text
        variant={cell > 44 ? "body" : "caption"}
        weight="bold"
        color={standing === "out" ? "muted" : "ink"}
        allowFontScaling={false}
      >
        +{count}
      </Text>
    </Token>
  );
}
