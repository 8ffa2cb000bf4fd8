export { NewMomentScreen as default } from "@/feed";
