import type { Feature } from "../context";
import { authRoutes } from "./auth/auth.routes";
import { profileRoutes } from "./profile/profile.routes";
import { storesRoutes } from "./store/receipts/stores.routes";

export const FEATURES: Feature[] = [authRoutes, profileRoutes, storesRoutes];
