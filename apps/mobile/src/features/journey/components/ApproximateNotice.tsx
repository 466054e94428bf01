import type { ReactElement } from "react";
import { Notice } from "@/shared/components/feedback/Notice";

export function ApproximateNotice(): ReactElement {
  return (
    <Notice
      tone="warning"
      title="This route is approximate"
      message="Our map has main roads only, so the real way may be much shorter or longer."
    />
  );
}
