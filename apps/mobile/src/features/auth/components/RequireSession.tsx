import { Redirect, usePathname } from "expo-router";
import { useState, type ReactNode } from "react";
import { routes } from "@/shared/config/routes";
import { useSession } from "@/state/session.store";

/** Sends a visitor to Sign in or Profile setup, which bring them back to the page they wanted. */
export function RequireSession({ children }: { children: ReactNode }): ReactNode {
  const { restored, user, endedBy } = useSession();
  const pathname = usePathname();
  const admitted = Boolean(user?.displayName);

  // The path changes as the redirect runs, so it is followed only while the visitor is let in.
  const [wanted, setWanted] = useState(pathname);
  if (admitted && wanted !== pathname) setWanted(pathname);
  const [wasAdmitted, setWasAdmitted] = useState(admitted);
  if (admitted && !wasAdmitted) setWasAdmitted(true);

  if (!restored) return null;
  if (admitted) return children;
  if (user) return <Redirect href={routes.profileSetup(wanted)} />;
  return <Redirect href={routes.signIn(wasAdmitted && endedBy === "chosen" ? undefined : wanted)} />;
}
