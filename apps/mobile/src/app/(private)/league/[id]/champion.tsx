export { MemberChampionScreen as default } from "@/features/league/components/MemberChampionScreen";
