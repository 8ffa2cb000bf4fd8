import { CLUB } from "@test/renderScreen";
import { getClubChanges, getNextCourtName, toClubValues } from "../clubValues";

const initialValues = toClubValues({ ...CLUB, logoUrl: "https://logo", location: null });

describe("getClubChanges", () => {
  it("has only the changed field", () => {
    const changes = getClubChanges(initialValues, { ...initialValues, name: "Hillcrest" });

    expect(changes).toStrictEqual({ name: "Hillcrest" });
  });

  it("clears a removed logo", () => {
    const changes = getClubChanges(initialValues, { ...initialValues, logo: null });

    expect(changes).toStrictEqual({ logoMediaId: null });
  });

  it("clears a blank payment link", () => {
    const changes = getClubChanges(initialValues, { ...initialValues, paymentLink: "  " });

    expect(changes).toStrictEqual({ paymentLink: null });
  });

  it("ignores a new court without a name", () => {
    const courts = [...initialValues.courts, { name: " " }];

    expect(getClubChanges(initialValues, { ...initialValues, courts })).toStrictEqual({});
  });
});

it("skips a court number that is in use", () => {
  const courts = [{ name: "Court 1" }, { name: "Court 3" }];

  expect(getNextCourtName(courts, (number) => `Court ${number}`)).toBe("Court 4");
});
