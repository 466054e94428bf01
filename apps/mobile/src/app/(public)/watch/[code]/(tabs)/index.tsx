export { LiveBoardScreen as default } from "@/features/live/components/LiveBoardScreen";
