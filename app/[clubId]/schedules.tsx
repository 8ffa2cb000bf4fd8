export { SchedulesScreen as default } from "@/schedules";
