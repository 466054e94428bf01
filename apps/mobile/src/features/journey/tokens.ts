export const mapColors = {
  water: "#081826",
  land: "#2B2F39",
  mainRoad: "#727990",
  otherRoad: "#484D5D",
  label: "#C7C7D1",
} as const;

export const backpackerColors = {
  skin: "#F2B98C",
  jacket: "#FF7A45",
  sleeve: "#DB5526",
  trousers: "#E4E8F2",
  farLeg: "#A3ABC2",
  boots: "#9A6238",
  pack: "#00B4D8",
  packPocket: "#0784A3",
  bedroll: "#C4F135",
  hat: "#F5DC7A",
} as const;
