import { mockApi, renderScreen } from "@test/renderScreen";
import { onlineManager } from "@tanstack/react-query";
import { fireEvent, screen } from "@testing-library/react-native";
import { TradeCard } from "../components/TradeCard";

const OMAR = { userId: "user-2", name: "Omar Haddad", photoUrl: null, level: 4 };
const CARD = { rarity: "rare", issuedMonth: "2027-01", subject: OMAR, rating: 1596 };
const INCOMING_TRADE = {
  id: "trade-1",
  status: "pending",
  isIncoming: true,
  partner: OMAR,
  offeredCards: [{ ...CARD, id: "card-1" }],
  requestedCards: [{ ...CARD, id: "card-2" }],
  movedCardIds: [],
  createdAt: "2027-01-11T09:00:00+01:00",
  allowedActions: ["accept", "decline"],
};

it("says that a card is no longer available after 409", async () => {
  mockApi()
    .post("/trades/trade-1/acceptance")
    .reply(409, { code: "card_unavailable", message: "" });
  renderScreen(<TradeCard trade={INCOMING_TRADE} />);

  fireEvent.press(screen.getByRole("button", { name: "Accept" }));

  expect(await screen.findByText("Card no longer available")).toBeOnTheScreen();
});

it("asks before it declines an offer", async () => {
  mockApi().post("/trades/trade-1/rejection").reply(200, {});
  const { services } = renderScreen(<TradeCard trade={INCOMING_TRADE} />);

  fireEvent.press(screen.getByRole("button", { name: "Decline" }));

  await screen.findByText("Offer declined");
  expect(services.requestConfirmation).toHaveBeenCalledWith(
    expect.objectContaining({ title: "Decline this offer?" }),
  );
});

it("disables Accept while offline", () => {
  onlineManager.setOnline(false);

  renderScreen(<TradeCard trade={INCOMING_TRADE} />);

  expect(screen.getByRole("button", { name: "Accept" })).toBeDisabled();
});
