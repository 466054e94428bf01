import type { ReactElement } from "react";
import { Notice } from "@/shared/components/feedback/Notice";
import { TextField } from "@/shared/components/ui/TextField";
import type { Form } from "@/shared/hooks/useForm";

export function NameField({ form }: { form: Form<{ displayName: string }> }): ReactElement {
  return (
    <>
      <TextField
        {...form.field("displayName")}
        label="Name"
        hint="What other players see on the Board."
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      {form.failure && <Notice tone="danger" message={form.failure} />}
    </>
  );
}
