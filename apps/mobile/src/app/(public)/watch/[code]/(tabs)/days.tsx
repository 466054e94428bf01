export { LiveDaysScreen as default } from "@/features/live/components/LiveDaysScreen";
