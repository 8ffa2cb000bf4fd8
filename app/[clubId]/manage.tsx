export { ManageScreen as default } from "@/members";
