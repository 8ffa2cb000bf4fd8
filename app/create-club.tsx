export { CreateClubScreen as default } from "@/clubs";
