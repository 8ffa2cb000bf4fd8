export { LeaveClubRow } from "./components/LeaveClubRow";
export { ManageScreen } from "./components/ManageScreen";
export { MembersScreen } from "./components/MembersScreen";
export { SetupChecklist } from "./components/SetupChecklist";
