import { expect } from "../support/fixtures";
import { chooseFromLibrary, createMoment, getFixturePath, PHOTO_PATH } from "../support/media";
import { defineScreenshots } from "../support/screenshots";

const FEED_URL = /\/clubs\/[^/]+\/feed/;

async function openSheet(page, buttonName) {
  await page.getByRole("button", { name: buttonName }).first().click();
  await expect(page.getByRole("dialog").last()).toBeInViewport({ ratio: 0.2 });
}

async function closeSheet(page, t) {
  await page
    .getByRole("button", { name: t("common.close") })
    .last()
    .click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
}

defineScreenshots("feed", async ({ club, player, t, openApp, capture }) => {
  const page = await openApp(player, `/${club.id}/feed`);
  await capture(page, "feed");
  await openSheet(page, t("feed.photoBy", { name: "Lucía Ortega" }));
  await capture(page, "feed-viewer");
  await closeSheet(page, t);
  await openSheet(page, t("common.more"));
  await capture(page, "feed-menu");
  await page.getByRole("button", { name: t("moderation.reportTitle") }).click();
  await page.getByRole("radio", { name: t("moderation.reasons.privacy") }).click();
  await capture(page, "feed-report");
  await closeSheet(page, t);
  await page.getByRole("button", { name: t("feed.add"), exact: true }).click();
  await capture(page, "new-moment");
  await openSheet(page, t("feed.addMedia"));
  await capture(page, "new-moment-source");
  await chooseFromLibrary(page, PHOTO_PATH, t("media.library"));
  await expect(page.getByRole("button", { name: t("feed.replaceMedia") })).toBeVisible();
  await openSheet(page, t("feed.gameLabel"));
  await capture(page, "new-moment-game");
  await page.getByRole("radio").nth(1).click();
  await page.route("**/media", () => undefined);
  await page.getByRole("button", { name: t("feed.post") }).click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await capture(page, "new-moment-uploading", { isLoading: true });
});

defineScreenshots("feed states", async ({ api, t, openApp, capture }) => {
  const { club, manager } = await api.createClub();
  const page = await openApp(manager, `/${club.id}/reports`);
  await capture(page, "reports-empty");
  await page.route(FEED_URL, () => undefined);
  await page.goto(`/${club.id}/feed`);
  await capture(page, "feed-loading", { isLoading: true });
  await page.route(FEED_URL, (route) => route.abort());
  await page.reload();
  await capture(page, "feed-error");
  await page.unroute(FEED_URL);
  await page.getByRole("button", { name: t("common.retry") }).click();
  await expect(page.getByText(t("feed.emptyTitle"))).toBeVisible();
  await capture(page, "feed-empty");
  await createMoment(api, club, manager, { filePath: getFixturePath("video.webm") });
  await expect(page.getByText("0:03")).toBeVisible();
  await capture(page, "feed-video");
  await page.context().setOffline(true);
  await expect(page.getByRole("alert")).toBeVisible();
  await capture(page, "feed-offline");
});

defineScreenshots("moderation", async ({ api, club, manager, player, t, openApp, capture }) => {
  const page = await openApp(manager, `/${club.id}/reports`);
  await capture(page, "reports");
  await api.request(manager, "PUT", `/clubs/${club.id}/blocks/${player.id}`);
  await page.goto(`/${club.id}/blocked`);
  await capture(page, "blocked");
  await page.getByRole("button", { name: t("moderation.unblockName", player) }).click();
  await expect(page.getByText(t("moderation.noBlocksTitle"))).toBeVisible();
  await capture(page, "blocked-empty");
});

defineScreenshots("propose match", async ({ club, manager, player, t, openApp, capture }) => {
  const page = await openApp(player, `/${club.id}/propose/${manager.id}`);
  await capture(page, "propose");
  await openSheet(page, t("proposals.addOption"));
  await capture(page, "propose-time");
  await closeSheet(page, t);
  await page.getByRole("tab", { name: t("common.formats.doubles") }).click();
  await openSheet(page, t("common.openSlotOnSide", { side: "A" }));
  await page.getByRole("button", { name: "Adam Novak" }).click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await capture(page, "propose-doubles");
});

defineScreenshots("proposal cards", async ({ api, t, openApp, capture }) => {
  const { club, manager, players } = await api.createClub({ playerNames: ["Omar Haddad"] });
  const localOptions = await Promise.all([1440, 2940, 4400].map(api.getLocalTime));
  const createProposal = () =>
    api.request(players[0], "POST", `/clubs/${club.id}/proposals`, {
      toIds: [manager.id],
      localOptions,
    });
  const { conversationId } = await createProposal();
  const page = await openApp(manager, `/${club.id}/conversation/${conversationId}`);
  await page.getByRole("radio").nth(1).click();
  await capture(page, "proposal-pending");
  await page.getByRole("button", { name: t("proposals.accept") }).click();
  await expect(page.getByRole("button", { name: t("proposals.viewGame") })).toBeVisible();
  await createProposal();
  await page.getByRole("button", { name: t("proposals.decline") }).click();
  await expect(page.getByText(t("proposals.statuses.declined"))).toBeVisible();
  await capture(page, "proposal-answered");
});
