export { RecordGameScreen as default } from "@/games";
