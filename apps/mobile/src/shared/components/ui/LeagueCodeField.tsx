import type { ReactElement } from "react";
import { TextField } from "./TextField";

interface LeagueCodeFieldProps {
  value: string;
  error?: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
  autoFocus?: boolean;
}

export function LeagueCodeField({ onSubmit, ...field }: LeagueCodeFieldProps): ReactElement {
  return (
    <TextField
      autoFocus
      {...field}
      code
      label="League code"
      hint="Six letters from the host. A pasted link works too."
      icon="key-outline"
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="go"
      onSubmitEditing={onSubmit}
    />
  );
}
