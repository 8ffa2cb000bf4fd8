export { HomeRedirect as default } from "@/join";
