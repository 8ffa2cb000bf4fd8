export { OfferTradeScreen as default } from "@/cards";
