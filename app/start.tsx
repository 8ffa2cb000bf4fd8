export { StartScreen as default } from "@/join";
