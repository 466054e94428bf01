export { SignInScreen as default } from "@/features/auth/components/SignInScreen";
