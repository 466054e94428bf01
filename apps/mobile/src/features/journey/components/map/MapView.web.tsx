export { OwnMap as MapView } from "./OwnMap";
