export { SubscribeScreen as default } from "@/subscriptions";
