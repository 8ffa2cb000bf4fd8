import { and, eq } from "drizzle-orm";
import { runInTransaction, type Context } from "../../context.ts";
import { getOnlyRow } from "../../db/database.ts";
import type { Member } from "../../http/access.ts";
import { createForbiddenError } from "../../http/errors.ts";
import { publishEvent } from "../../realtime/events.ts";
import { getAccessibleMessage } from "../chat/access.ts";
import { removeMessage } from "../chat/service.ts";
import { runWithClubLock } from "../clubs/lock.ts";
import { getMoment } from "../feed/queries.ts";
import { removeMoment } from "../feed/service.ts";
import { listActiveMemberIds } from "../members/queries.ts";
import { sendNotifications } from "../notifications/send.ts";
import type { ReportInput } from "./schemas.ts";
import { reports, type ReportDecision } from "./tables.ts";

/** Throws unless `viewer` can see the content. */
async function getAuthorId(
  context: Context,
  viewer: Member,
  { contentKind, contentId }: ReportInput,
): Promise<string> {
  if (contentKind === "message") {
    return (await getAccessibleMessage(context, viewer, contentId)).senderId;
  }
  return (await getMoment(context, viewer, contentId)).uploader.userId;
}

async function publishReportUpdate(context: Context, clubId: string): Promise<void> {
  const userIds = await listActiveMemberIds(context, clubId, "manager");
  await publishEvent(context, { clubId, userIds }, { type: "report.updated", clubId });
}

/** Reporting the same content again changes nothing. */
export function createReport(context: Context, viewer: Member, input: ReportInput): Promise<void> {
  const { clubId, userId: reporterId } = viewer;
  return runInTransaction(context, async (context) => {
    const authorId = await getAuthorId(context, viewer, input);
    if (authorId === reporterId) {
      throw createForbiddenError(`The caller is the author of contentId ${input.contentId}`);
    }
    await context.database
      .insert(reports)
      .values({ ...input, clubId, reporterId, createdAt: context.clock.getNow() })
      .onConflictDoNothing();
    const managerIds = await listActiveMemberIds(context, clubId, "manager");
    await sendNotifications(context, {
      kind: "report",
      clubId,
      userIds: managerIds.filter((userId) => userId !== reporterId),
      link: `/${clubId}/reports`,
      deduplicationKey: `report:${input.contentId}:${reporterId}`,
      getText: (t) => ({
        title: t("moderation.reportTitle"),
        body: t(`moderation.reportBody.${input.contentKind}`),
      }),
    });
    await publishReportUpdate(context, clubId);
  });
}

/** The decision closes every open report of the same content. A closed report stays as it is. */
export function decideReport(
  context: Context,
  manager: Member,
  reportId: string,
  decision: ReportDecision,
): Promise<void> {
  return runWithClubLock(context, manager.clubId, async (context) => {
    const { status, contentKind, contentId } = getOnlyRow(
      await context.database.select().from(reports).where(eq(reports.id, reportId)),
    );
    if (status !== "open") {
      return;
    }
    await context.database
      .update(reports)
      .set({ status: decision })
      .where(
        and(
          eq(reports.clubId, manager.clubId),
          eq(reports.contentKind, contentKind),
          eq(reports.contentId, contentId),
          eq(reports.status, "open"),
        ),
      );
    if (decision === "removed") {
      const removeContent = contentKind === "message" ? removeMessage : removeMoment;
      await removeContent(context, contentId);
    }
    await publishReportUpdate(context, manager.clubId);
  });
}
