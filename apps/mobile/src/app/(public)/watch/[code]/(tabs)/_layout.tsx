export { LiveTabs as default } from "@/features/live/components/LiveTabs";
