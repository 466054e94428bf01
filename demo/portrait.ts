import sharp from "sharp";
import { pick, type Random } from "./random";

const GROUNDS = ["#5B8DEF", "#F2994A", "#9B7BF7", "#27B9A0", "#EB6F92", "#E9C046", "#56B4D3"];
const SKINS = ["#F6D3B3", "#E8B48C", "#C98E62", "#9A6440", "#6B4329"];
const HAIRS = ["#1E1A1A", "#1E1A1A", "#4A2F1D", "#8A5527", "#D9B25F", "#B9B9C2"];
const SHIRTS = ["#20263A", "#F4F1EA", "#C23B3B", "#1F6B52", "#3A3FA0"];
const HAIR_BEHIND = [
  "",
  "",
  '<rect x="25" y="18" width="50" height="60" rx="24"/>',
  '<circle cx="50" cy="38" r="29"/>',
  '<circle cx="50" cy="15" r="10"/>',
];
const FRINGES = [
  "M30 45Q26 19 50 19T70 45Q66 32 50 31T30 45",
  "M30 46Q25 18 51 19T70 46Q64 40 60 29Q46 40 30 46",
  "M30 42Q29 20 50 20T70 42L66 34H34Z",
];

/** A drawn face in base64, standing in for a photo. */
export async function drawPortrait(random: Random): Promise<string> {
  const skin = pick(random, SKINS);
  const hair = pick(random, HAIRS);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="192" height="192" viewBox="0 0 100 100">
    <rect width="100" height="100" fill="${pick(random, GROUNDS)}"/>
    <g fill="${hair}">${pick(random, HAIR_BEHIND)}</g>
    <ellipse cx="50" cy="104" rx="36" ry="29" fill="${pick(random, SHIRTS)}"/>
    <g fill="${skin}"><rect x="42" y="58" width="16" height="24" rx="8"/><ellipse cx="50" cy="47" rx="19" ry="22"/></g>
    <path d="${pick(random, FRINGES)}" fill="${hair}"/>
    <path d="M42 47v1.5M58 47v1.5" stroke="#1E1A1A" stroke-width="4" stroke-linecap="round"/>
    <path d="M43 56q7 8 14 0z" fill="#FFFFFF"/>
  </svg>`;
  return (await sharp(Buffer.from(svg)).png().toBuffer()).toString("base64");
}
