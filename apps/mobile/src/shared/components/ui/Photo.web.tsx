import type { ReactElement } from "react";

/** It loads once in view. expo-image would render again as it does, in the middle of a pinch. */
export function Photo({ uri }: { uri: string }): ReactElement {
  return (
    <img
      key={uri}
      alt=""
      loading="lazy"
      decoding="async"
      src={uri}
      // The browser would draw its broken-picture mark over the initials.
      onError={({ currentTarget }) => void (currentTarget.style.display = "none")}
      className="absolute inset-0 h-full w-full object-cover"
    />
  );
}
