export { LobbyScreen as default } from "@/features/lobby/components/LobbyScreen";
