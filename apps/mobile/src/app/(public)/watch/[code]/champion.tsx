export { ChampionScreen as default } from "@/features/champion/components/ChampionScreen";
