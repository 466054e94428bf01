import type { ReactElement } from "react";
import { Button } from "@/shared/components/ui/Button";
import { Card } from "@/shared/components/ui/Card";
import { IconCircle } from "@/shared/components/ui/IconCircle";
import { RowText } from "@/shared/components/ui/RowText";

export function RematchOffer({ name, onOpen }: { name: string; onOpen: () => void }): ReactElement {
  return (
    <Card className="flex-row items-center gap-3">
      <IconCircle icon="repeat" color="gold" />
      <RowText title={`Rematch: ${name}`} subtitle="Same rules, a fresh start." />
      <Button pill compact label="I'm in" aria-label={`I'm in: ${name}`} onPress={onOpen} />
    </Card>
  );
}
