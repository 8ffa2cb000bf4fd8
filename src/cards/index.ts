export { CardsScreen } from "./components/CardsScreen";
export { MemberCollectionScreen } from "./components/MemberCollectionScreen";
export { MyCardsPreview } from "./components/MyCardsPreview";
export { OfferTradeScreen } from "./components/OfferTradeScreen";
export { OpenPackScreen } from "./components/OpenPackScreen";
