export { AwardBadge } from "./components/AwardBadge";
export { AwardList } from "./components/AwardList";
