export { StepAccessScreen as default } from "@/features/steps/components/StepAccessScreen";
