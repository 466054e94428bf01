export { RecapScreen as default } from "@/features/recap/components/RecapScreen";
