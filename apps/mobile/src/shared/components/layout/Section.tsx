import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Text } from "../ui/Text";

interface SectionProps {
  title: string;
  /** At the end of the title's line. */
  aside?: ReactNode;
  children: ReactNode;
}

export function Section({ title, aside, children }: SectionProps): ReactElement {
  return (
    <View className="gap-3 pt-2">
      <View className="flex-row items-center justify-between gap-3">
        <Text role="heading" aria-level={2} variant="label" className="shrink">
          {title}
        </Text>
        {aside}
      </View>
      {children}
    </View>
  );
}
