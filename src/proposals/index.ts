export { ProposalCard } from "./components/ProposalCard";
export { ProposeMatchScreen } from "./components/ProposeMatchScreen";
