import { onlineManager } from "@tanstack/react-query";
import { fireEvent, screen } from "@testing-library/react-native";
import { CLUB, mockApi, renderScreen, USER } from "@test/renderScreen";
import { AmountField, BalanceScreen, DebtorList, RecordEntryScreen } from "..";

const PLAYER_CLUB = { currencyDecimals: 2, role: "player" };
const MANAGER_CLUB = { currencyDecimals: 2, role: "manager" };

function buildMember(overrides = {}) {
  return {
    userId: USER.id,
    name: USER.name,
    photoUrl: null,
    isActive: true,
    balance: -5000,
    daysSinceReminder: null,
    nextReminderOn: null,
    skipReason: null,
    ...overrides,
  };
}

function mockHistory(member) {
  mockApi()
    .get(`/clubs/${CLUB.id}/members/${member.userId}/ledger-entries`)
    .reply(200, { items: [], nextCursor: null, member });
}

describe("AmountField", () => {
  it("shows a stored amount as text and formatted", () => {
    renderScreen(<AmountField label="Fee" value={125_000} onChange={jest.fn()} />, {
      club: PLAYER_CLUB,
    });

    expect(screen.getByLabelText("Fee")).toHaveDisplayValue("1250.00");
    expect(screen.getByText("€1,250.00")).toBeOnTheScreen();
  });

  it.each([
    ["12,50", 1250],
    ["", null],
    ["twelve", 0],
  ])("reports %j as %j", (text, expected) => {
    const onChange = jest.fn();
    renderScreen(<AmountField label="Fee" value={900} onChange={onChange} />, {
      club: PLAYER_CLUB,
    });

    fireEvent.changeText(screen.getByLabelText("Fee"), text);

    expect(onChange).toHaveBeenCalledWith(expected);
  });
});

describe("BalanceScreen", () => {
  it("offers a player below zero to pay, and no way to record entries", async () => {
    mockHistory(buildMember());

    renderScreen(<BalanceScreen userId={USER.id} />, { club: PLAYER_CLUB });

    expect(await screen.findByRole("button", { name: "Pay €50.00" })).toBeEnabled();
    expect(screen.queryByRole("button", { name: "Record payment" })).toBeNull();
  });

  it("offers no payment to a player in credit", async () => {
    mockHistory(buildMember({ balance: 2000 }));

    renderScreen(<BalanceScreen userId={USER.id} />, { club: PLAYER_CLUB });

    await screen.findByText("In credit");
    expect(screen.queryByRole("button", { name: /^Pay/ })).toBeNull();
  });
});

describe("RecordEntryScreen", () => {
  it("asks for a member before it saves", async () => {
    renderScreen(<RecordEntryScreen kind="charge" />, { club: MANAGER_CLUB });

    fireEvent.press(screen.getByRole("button", { name: "Add charge" }));

    expect(await screen.findByRole("alert")).toHaveTextContent("Choose at least one member.");
  });

  it("disables saving while offline", () => {
    onlineManager.setOnline(false);

    renderScreen(<RecordEntryScreen kind="payment" />, { club: MANAGER_CLUB });

    expect(screen.getByRole("button", { name: "Record payment" })).toBeDisabled();
  });
});

describe("DebtorList", () => {
  it("disables Send reminder when every debtor was reminded recently", async () => {
    const debtor = buildMember({ daysSinceReminder: 2, skipReason: "recently_reminded" });
    const totals = { owedAmount: 5000, debtorCount: 1, remindableCount: 0 };
    mockApi()
      .get(`/clubs/${CLUB.id}/balances`)
      .query(true)
      .reply(200, { items: [debtor], nextCursor: null, totals });

    renderScreen(<DebtorList />, { club: MANAGER_CLUB });

    expect(await screen.findByRole("button", { name: "No reminders due" })).toBeDisabled();
  });
});
