// The router tells two leagues apart only when the folder with the parameter is a route of its own.
export { AppStack as default } from "@/shared/components/layout/AppStack";
