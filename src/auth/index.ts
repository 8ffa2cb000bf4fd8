export { LanguageSheet } from "./components/LanguageSheet";
export { EditProfileScreen, ProfileSetupScreen } from "./components/ProfileScreens";
export { SignInCodeScreen } from "./components/SignInCodeScreen";
export { SignInScreen } from "./components/SignInScreen";
export { useSignOut } from "./hooks";
