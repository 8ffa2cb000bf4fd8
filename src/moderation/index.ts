export { BlockedMembersScreen } from "./components/BlockedMembersScreen";
export { BlockMemberRow } from "./components/BlockMemberRow";
export { ReportSheet, type ReportedContent } from "./components/ReportSheet";
export { ReportsScreen } from "./components/ReportsScreen";
export { useBlockActions } from "./hooks";
