export { LeagueTabs as default } from "@/features/board/components/LeagueTabs";
