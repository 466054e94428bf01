export { EditLeagueScreen as default } from "@/features/create/components/EditLeagueScreen";
