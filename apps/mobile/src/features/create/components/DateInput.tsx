import DateTimePicker, { type DateTimePickerEvent } from "@react-native-community/datetimepicker";
import { useCallback, useEffect, useRef, useState, type ReactElement } from "react";
import { Platform } from "react-native";
import { formatDate } from "@/shared/format/dates";
import { colors } from "@/shared/theme/tokens";
import { PickerButton } from "./PickerButton";

export interface DateInputProps {
  label: string;
  value: string;
  min: string;
  onChange: (date: string) => void;
}

// The picker deals in instants on the phone's clock. Noon is on the same date whatever the clock changes.
const atLocalNoon = (date: string): Date => new Date(`${date}T12:00:00`);
const localDateOf = (day: Date): string =>
  new Date(Date.UTC(day.getFullYear(), day.getMonth(), day.getDate())).toISOString().slice(0, 10);

/** The system's calendar: a dialog on Android, and unfolded in place on iOS. */
export function DateInput({ label, value, min, onChange }: DateInputProps): ReactElement {
  const [open, setOpen] = useState(false);
  const report = useRef(onChange);
  useEffect(() => {
    report.current = onChange;
  });
  // Given a new handler, Android's open dialog jumps back to the old date.
  const pick = useCallback((event: DateTimePickerEvent, day?: Date) => {
    if (Platform.OS === "android") setOpen(false);
    if (event.type === "set" && day) report.current(localDateOf(day));
  }, []);
  return (
    <>
      <PickerButton
        label={label}
        value={formatDate(value)}
        icon="calendar-outline"
        onPress={() => setOpen(!open)}
      />
      {open && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === "ios" ? "inline" : "default"}
          themeVariant="dark"
          accentColor={colors.brand}
          value={atLocalNoon(value)}
          minimumDate={new Date(`${min}T00:00:00`)}
          onChange={pick}
        />
      )}
    </>
  );
}
