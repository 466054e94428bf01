export { NotFoundScreen as default } from "@/shared/components/feedback/NotFoundScreen";
