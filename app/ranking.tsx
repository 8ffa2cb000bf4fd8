export { RankingRedirect as default } from "@/join";
