import { describe, expect, it } from "vitest";
import { addMember, createClub, createUser, getSuccessBody } from "../../../test/factories.ts";
import { createClubWithDebtor, createEntry, postReversal } from "../../../test/ledgerFactories.ts";
import { createClient } from "../../../test/testServer.ts";

function getExport({ club, manager }, exportName: string) {
  return createClient(manager).get(`/clubs/${club.id}/exports/${exportName}`);
}

async function getExportLines(setup, exportName: string) {
  const response = await getExport(setup, exportName);
  return response.text.split("\r\n");
}

describe("exporting balances", () => {
  it("is UTF-8 with a byte order mark", async () => {
    const response = await getExport(await createClub(), "balances");

    expect(response.headers["content-type"]).toBe("text/csv; charset=utf-8");
    expect(response.text).toMatch(/^\uFEFF"Member",/);
  });

  it("keeps a Hebrew name, and writes a negative balance as a number", async () => {
    const setup = await createClub();
    const player = await addMember(setup.club, await createUser({ name: "יעל כהן" }));
    await createEntry({ ...setup, players: [player] });

    const lines = await getExportLines(setup, "balances");

    expect(lines).toContain('"יעל כהן","Member",50.00,0.00,-50.00,"EUR",""');
  });

  it.each([
    ["JPY", ",5000,0,-5000,"],
    ["KWD", ",5.000,0.000,-5.000,"],
  ])("writes the decimals of %s", async (currency, expectedCells) => {
    const response = await getExport(await createClubWithDebtor({ currency }), "balances");

    expect(response.text).toContain(expectedCells);
  });

  it("uses semicolons and a decimal comma for a German manager", async () => {
    const setup = await createClubWithDebtor();
    const profile = { name: "Maya Levi", birthDate: "1990-05-14", level: 3.5, language: "de" };
    await getSuccessBody(createClient(setup.manager).put("/me/profile").send(profile));

    const response = await getExport(setup, "balances");

    expect(response.text).toContain(";50,00;0,00;-50,00;");
  });
});

describe("exporting entries", () => {
  it("lists entries and reversals in order, in the club's time", async () => {
    const setup = await createClubWithDebtor();
    await postReversal(setup, setup.entry);

    const lines = await getExportLines(setup, "ledger-entries");

    expect(lines.slice(1, 3)).toEqual([
      '"2027-01-11 10:00","Player 1","Charge",-50.00,-50.00,"EUR","","Maya Levi"',
      '"2027-01-11 10:00","Player 1","Reversal",50.00,0.00,"EUR","","Maya Levi"',
    ]);
  });

  it.each([
    ["=SUM(A1:A9)", `"'=SUM(A1:A9)"`],
    ["+1 guest", `"'+1 guest"`],
    ["-10% off", `"'-10% off"`],
    ["@front desk", `"'@front desk"`],
    ['Balls, "Pro"\nand grips', '"Balls, ""Pro""\nand grips"'],
  ])("keeps the note %j as text", async (note, expectedCell) => {
    const setup = await createClub({ playerCount: 1 });
    await createEntry(setup, { note });

    const response = await getExport(setup, "ledger-entries");

    expect(response.text).toContain(`,${expectedCell},`);
  });
});
