export { BlockedMembersScreen as default } from "@/moderation";
