export { CreateTournamentScreen as default } from "@/tournaments";
