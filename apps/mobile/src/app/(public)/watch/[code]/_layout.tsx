export { LiveLayout as default } from "@/features/live/components/LiveLayout";
