export { JourneyScreen as default } from "@/features/journey/components/JourneyScreen";
