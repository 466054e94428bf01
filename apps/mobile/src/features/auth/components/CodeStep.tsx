import { verifyCodeSchema } from "@step-league/core";
import { useEffect, type ReactElement } from "react";
import { Notice } from "@/shared/components/feedback/Notice";
import { Button } from "@/shared/components/ui/Button";
import { TextField } from "@/shared/components/ui/TextField";
import { useForm } from "@/shared/hooks/useForm";
import { signIn } from "../api/auth.api";
import { AuthLayout } from "./AuthLayout";
import { ResendButton } from "./ResendButton";

const codeSchema = verifyCodeSchema.pick({ code: true });

export function CodeStep({
  email,
  onChangeEmail,
}: {
  email: string;
  onChangeEmail: () => void;
}): ReactElement {
  const form = useForm({
    schema: codeSchema,
    initialValues: { code: "" },
    onSubmit: ({ code }) => signIn(email, code),
  });

  // The sixth digit, typed or pasted, signs in by itself.
  const completeCode = codeSchema.safeParse(form.values).data?.code;
  const { submit } = form;
  useEffect(() => {
    if (completeCode) submit();
  }, [completeCode, submit]);

  return (
    <AuthLayout
      title="Check your mail"
      lead={`We sent a code to ${email}. It works for 10 minutes.`}
      actions={
        <>
          <Button
            label="Sign in"
            trailingIcon="arrow-forward"
            loading={form.submitting}
            onPress={form.submit}
          />
          <ResendButton email={email} />
          <Button label="Use another e-mail" variant="ghost" compact onPress={onChangeEmail} />
        </>
      }
    >
      <TextField
        {...form.field("code")}
        code
        autoFocus
        label="Six-digit code"
        icon="keypad-outline"
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={form.submit}
      />
      {form.failure && <Notice tone="danger" message={form.failure} />}
    </AuthLayout>
  );
}
