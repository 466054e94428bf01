export { ProfileSetupScreen as default } from "@/features/profile/components/ProfileSetupScreen";
