export { EditScheduleScreen } from "./components/EditScheduleScreen";
export { SchedulesScreen } from "./components/SchedulesScreen";
