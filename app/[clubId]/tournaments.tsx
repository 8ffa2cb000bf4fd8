export { TournamentListScreen as default } from "@/tournaments";
