export { MemberDaysScreen as default } from "@/features/league/components/MemberDaysScreen";
