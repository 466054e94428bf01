import { Redirect, useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { routes, wantedRoute } from "@/shared/config/routes";
import { useSession } from "@/state/session.store";
import { CodeStep } from "./CodeStep";
import { EmailStep } from "./EmailStep";

export function SignInScreen(): ReactNode {
  const { next } = useLocalSearchParams<{ next?: string }>();
  const { restored, user } = useSession();
  const [email, setEmail] = useState("");
  const [codeSent, setCodeSent] = useState(false);

  if (!restored) return null;
  if (user) return <Redirect href={user.displayName ? wantedRoute(next) : routes.profileSetup(next)} />;
  if (codeSent) return <CodeStep email={email} onChangeEmail={() => setCodeSent(false)} />;
  return (
    <EmailStep
      initialEmail={email}
      inviteCode={/^\/join\/(\w+)$/.exec(next ?? "")?.[1]}
      onSent={(address) => {
        setEmail(address);
        setCodeSent(true);
      }}
    />
  );
}
