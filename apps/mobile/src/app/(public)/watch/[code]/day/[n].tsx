export { DayScreen as default } from "@/features/days/components/DayScreen";
