export { useAccount } from "./account";
export { useClub } from "./club";
export { endSession, userStorage } from "./sessionStore";
export { useDates } from "./useDates";
