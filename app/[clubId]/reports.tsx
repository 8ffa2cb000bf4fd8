export { ReportsScreen as default } from "@/moderation";
