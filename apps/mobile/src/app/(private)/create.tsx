export { CreateScreen as default } from "@/features/create/components/CreateScreen";
