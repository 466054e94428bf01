export { PlanScreen as default } from "@/features/plan/components/PlanScreen";
