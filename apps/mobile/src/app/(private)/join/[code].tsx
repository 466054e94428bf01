export { JoinLinkScreen as default } from "@/features/join/components/JoinLinkScreen";
