export { MemberLayout as default } from "@/features/league/components/MemberLayout";
