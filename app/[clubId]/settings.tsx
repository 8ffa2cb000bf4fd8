export { ClubSettingsScreen as default } from "@/clubs";
