import type { Feature } from "../context";
import { authRoutes } from "./auth/auth.routes";
import { healthRoutes } from "./health/health.routes";
import { profileRoutes } from "./profile/profile.routes";
import { storesRoutes } from "./store/receipts/stores.routes";

export const FEATURES: Feature[] = [healthRoutes, authRoutes, profileRoutes, storesRoutes];
