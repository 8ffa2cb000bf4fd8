import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useIsOnline } from "@/api/hooks";
import type { Schemas } from "@/api/types";
import { ActionSheet, type SheetAction, type SheetProps } from "@/components/ui";
import { getFirstName } from "@/lib/text";
import { ReportSheet, useBlockActions, type ReportedContent } from "@/moderation";
import { useDeleteMoment } from "../hooks";

type Moment = Schemas["Moment"];

export function MomentMenu({ moment, ...sheet }: SheetProps & { moment: Moment }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const deleteMoment = useDeleteMoment();
  const { blockMember } = useBlockActions();
  const [reportedContent, setReportedContent] = useState<ReportedContent | null>(null);

  const actionByName: Record<Moment["allowedActions"][number], SheetAction> = {
    delete: {
      label: t("feed.delete"),
      icon: "trash-outline",
      isDestructive: true,
      onPress: () => deleteMoment(moment.id),
    },
    report: {
      label: t("moderation.reportTitle"),
      icon: "flag-outline",
      onPress: () => setReportedContent({ contentKind: "moment", contentId: moment.id }),
    },
    block: {
      label: t("moderation.blockName", { name: getFirstName(moment.uploader.name) }),
      icon: "ban-outline",
      isDestructive: true,
      onPress: () => blockMember(moment.uploader),
    },
  };
  const actions = moment.allowedActions.map((name) => ({
    ...actionByName[name],
    isDisabled: !isOnline,
    subtitle: isOnline ? undefined : t("common.needsConnection"),
  }));

  return (
    <>
      <ActionSheet {...sheet} title={t("moderation.contentKinds.moment")} actions={actions} />
      <ReportSheet content={reportedContent} onClose={() => setReportedContent(null)} />
    </>
  );
}
