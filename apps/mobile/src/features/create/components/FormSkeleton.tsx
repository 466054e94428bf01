import type { ReactElement } from "react";
import { Skeleton } from "@/shared/components/feedback/Skeleton";

export function FormSkeleton(): ReactElement {
  return (
    <>
      <Skeleton className="mt-7 h-12 rounded-lg" />
      <Skeleton className="mt-9 h-12 rounded-xl" />
      <Skeleton className="h-64 rounded-xl" />
      <Skeleton className="mt-9 h-12 rounded-xl" />
    </>
  );
}
