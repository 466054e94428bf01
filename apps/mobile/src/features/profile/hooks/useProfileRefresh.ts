import { useQuery } from "@tanstack/react-query";
import { Platform } from "react-native";
import { queryClient } from "@/shared/api/queryClient";
import { queryKeys } from "@/shared/api/queryKeys";
import { deviceZone } from "@/shared/platform/deviceZone";
import { changeProfile, fetchProfile } from "../api/profile.api";

/** Each time the app comes forward: reads the profile, and tells the server of a new time zone. */
export function useProfileRefresh(): void {
  useQuery({
    queryKey: queryKeys.me,
    async queryFn() {
      const user = await fetchProfile();
      const timezone = deviceZone();
      // Steps are counted in the phone's zone, so a browser elsewhere must not overrule it.
      const phoneDecides = Platform.OS === "web" && user.healthLinked && user.timezone !== null;
      if (user.timezone === timezone || phoneDecides) return user;
      const moved = await changeProfile({ timezone });
      void queryClient.invalidateQueries({ queryKey: queryKeys.home });
      return moved;
    },
  });
}
