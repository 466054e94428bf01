import type { Feature } from "../context";
import { accountRoutes } from "./account/account.routes";
import { authRoutes } from "./auth/auth.routes";
import { boardRoutes } from "./board/board.routes";
import { healthRoutes } from "./health/health.routes";
import { homeRoutes } from "./home/home.routes";
import { leagueRoutes } from "./leagues/leagues.routes";
import { lobbyRoutes } from "./lobby/lobby.routes";
import { planRoutes } from "./plans/plans.routes";
import { journeyRoutes } from "./journey/journey.routes";
import { mapRoutes } from "./journey/map.routes";
import { profileRoutes } from "./profile/profile.routes";
import { resultRoutes } from "./results/results.routes";
import { stepRoutes } from "./steps/steps.routes";
import { storeRoutes } from "./store/store.routes";

export const FEATURES: Feature[] = [
  healthRoutes,
  authRoutes,
  profileRoutes,
  homeRoutes,
  leagueRoutes,
  lobbyRoutes,
  stepRoutes,
  boardRoutes,
  resultRoutes,
  storeRoutes,
  planRoutes,
  accountRoutes,
  journeyRoutes,
  mapRoutes,
];
