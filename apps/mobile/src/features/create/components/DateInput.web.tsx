import type { ReactElement } from "react";
import type { DateInputProps } from "./DateInput";

/** The phones' picker draws nothing in a browser, which has its own. */
export function DateInput({ label, value, min, onChange }: DateInputProps): ReactElement {
  return (
    <input
      type="date"
      aria-label={label}
      value={value}
      min={min}
      onChange={(event) => onChange(event.target.value)}
      className="h-12 w-full appearance-none rounded-lg border border-raised bg-raised px-3 text-left font-sans text-base text-ink focus-within:border-brand"
    />
  );
}
