import { HOUR_MS, overlaps, type Span } from "@step-league/core";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/shared/components/ui/Text";
import { formatTime } from "@/shared/format/dates";
import type { CalendarEvent } from "../types/calendar";
import { POINTS_PER_MS } from "./timeScale";

interface TimelineProps {
  hours: Span;
  now: number;
  meetings: CalendarEvent[];
  /** The walks, which place themselves. */
  children: ReactNode;
}

export function Timeline({ hours, now, meetings, children }: TimelineProps): ReactElement {
  const offset = (instant: number): number =>
    (Math.min(Math.max(instant, hours.start), hours.end) - hours.start) * POINTS_PER_MS;
  const marks = Array.from(
    { length: (hours.end - hours.start) / HOUR_MS + 1 },
    (_, hour) => hours.start + hour * HOUR_MS,
  );

  return (
    <View style={{ height: offset(hours.end), marginVertical: 12 }}>
      {marks.map((mark) => (
        <View
          key={mark}
          className="absolute inset-x-0 -mt-2 flex-row items-center"
          style={{ top: offset(mark) }}
        >
          <Text variant="caption" color="muted" tabular maxFontSizeMultiplier={1.3} className="w-12">
            {formatTime(mark)}
          </Text>
          <View className="h-px flex-1 bg-raised" />
        </View>
      ))}
      <View className="ml-12 flex-1">
        {meetings
          .filter((meeting) => overlaps(meeting, hours))
          .map(({ id, title, start, end }) => (
            <View
              key={`${id} ${start}`}
              className="absolute inset-x-0 overflow-hidden rounded-md border-l-4 border-accent bg-raised px-3"
              style={{ top: offset(start), height: offset(end) - offset(start) }}
            >
              <Text variant="small" numberOfLines={1}>
                {`${formatTime(start)} ${title || "Busy"}`}
              </Text>
            </View>
          ))}
        {now > hours.start && now < hours.end ? (
          <View
            accessible
            role="img"
            aria-label={`Now, ${formatTime(now)}`}
            className="absolute inset-x-0 h-0.5 bg-danger"
            style={{ top: offset(now) }}
          />
        ) : null}
        {children}
      </View>
    </View>
  );
}
