export { PrivacyScreen as default } from "@/features/privacy/components/PrivacyScreen";
