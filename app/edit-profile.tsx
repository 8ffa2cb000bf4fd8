export { EditProfileScreen as default } from "@/auth";
