import type { ReactElement } from "react";
import { Screen } from "@/shared/components/layout/Screen";
import { Section } from "@/shared/components/layout/Section";
import { Bullets } from "@/shared/components/ui/Bullets";
import { Card } from "@/shared/components/ui/Card";
import { POLICY } from "../policy";

export function PrivacyScreen(): ReactElement {
  return (
    <Screen title="Privacy" subtitle="What is stored, and who sees it">
      {POLICY.map(({ title, points }) => (
        <Section key={title} title={title}>
          <Card>
            <Bullets items={points} />
          </Card>
        </Section>
      ))}
    </Screen>
  );
}
