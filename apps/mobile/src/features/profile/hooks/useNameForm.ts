import { displayNameField } from "@step-league/core";
import { z } from "zod";
import { useForm, type Form } from "@/shared/hooks/useForm";
import { changeProfile } from "../api/profile.api";

const nameSchema = z.object({ displayName: displayNameField });

export function useNameForm(displayName: string, onSaved?: () => void): Form<{ displayName: string }> {
  return useForm({
    schema: nameSchema,
    initialValues: { displayName },
    onSubmit: (change) => changeProfile(change).then(onSaved),
  });
}
