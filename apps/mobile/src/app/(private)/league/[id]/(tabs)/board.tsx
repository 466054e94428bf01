export { MemberBoardScreen as default } from "@/features/league/components/MemberBoardScreen";
