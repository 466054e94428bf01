import type { Span } from "@step-league/core";

export type CalendarAccess = "unsupported" | "notAsked" | "denied" | "granted";

export interface EventDetails extends Span {
  title: string;
  notes: string;
}

export interface CalendarEvent extends EventDetails {
  id: string;
  /** False for all-day, free, cancelled and declined events. */
  busy: boolean;
}

export interface Calendar {
  access(): Promise<CalendarAccess>;
  /** Shows the system's prompt, if it still can be shown. */
  ask(): Promise<void>;
  /** Everything that overlaps the span. */
  events(span: Span): Promise<CalendarEvent[]>;
  /** Gives the new event's id. */
  add(details: EventDetails): Promise<string>;
  change(id: string, details: EventDetails): Promise<void>;
  remove(id: string): Promise<void>;
}
