export { OpenPackScreen as default } from "@/cards";
