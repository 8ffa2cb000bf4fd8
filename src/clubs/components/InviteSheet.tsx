import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { requestApi } from "@/api/client";
import { useApiMutation } from "@/api/hooks";
import {
  Button,
  ClubLogo,
  HeaderBackground,
  Icon,
  Sheet,
  Text,
  Touchable,
  type SheetProps,
} from "@/components/ui";
import { useConfirm } from "@/lib/dialogs";
import { copyText, shareToWhatsApp } from "@/lib/sharing";
import { isolateName } from "@/lib/text";
import { showSuccessToast } from "@/lib/toast";
import { useServices } from "@/services/context";
import { useClub } from "@/session";
import { BLACK, WHITE } from "@/theme/colors";

const QR_CODE_SIZE = 164;

function InviteCard(): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  return (
    <View className="items-center gap-3 overflow-hidden rounded-card p-4">
      <HeaderBackground />
      <View className="flex-row items-center gap-2.5">
        <ClubLogo club={club} size={32} />
        <Text variant="heading" color="onHeader" numberOfLines={2} className="shrink">
          {isolateName(club.name)}
        </Text>
      </View>
      {/* Scanners need dark modules on a light margin, whatever the theme. */}
      <View
        accessible
        role="img"
        aria-label={t("clubs.invite.qrCode")}
        className="rounded-button p-4"
        style={{ backgroundColor: WHITE }}
      >
        <QRCode value={club.inviteUrl} size={QR_CODE_SIZE} color={BLACK} backgroundColor={WHITE} />
      </View>
      <Touchable
        aria-label={t("clubs.invite.copyCode", { code: club.inviteCode })}
        onPress={() => copyText(club.inviteCode)}
        className="min-h-11 flex-row items-center gap-2.5 rounded-button bg-headerOverlay px-4"
      >
        <Text variant="title" color="onHeader" className="tracking-[3px]">
          {club.inviteCode}
        </Text>
        <Icon name="copy-outline" size={18} color="onHeader" />
      </Touchable>
    </View>
  );
}

function RotateCodeButton(): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const confirm = useConfirm();
  const rotation = useApiMutation({
    mutationFn: () =>
      requestApi("post", "/clubs/{clubId}/invite-code", { params: { clubId: club.id } }),
    invalidates: ["account"],
    onSuccess: () => showSuccessToast(t("clubs.invite.rotated")),
  });

  async function confirmRotation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("clubs.invite.rotateTitle"),
      message: t("clubs.invite.rotateMessage"),
      confirmLabel: t("clubs.invite.rotateConfirm"),
      isDestructive: true,
    });
    if (isConfirmed) {
      rotation.mutate();
    }
  }

  return (
    <Button
      label={t("clubs.invite.rotate")}
      icon="refresh"
      variant="ghost"
      size="small"
      requiresConnection
      isLoading={rotation.isPending}
      onPress={confirmRotation}
    />
  );
}

export function InviteSheet(sheet: SheetProps): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const { shareText } = useServices();
  const message = `${t("clubs.invite.message", { clubName: isolateName(club.name) })}\n${club.inviteUrl}`;
  return (
    <Sheet {...sheet} title={t("clubs.invite.title")}>
      <InviteCard />
      <Text variant="small" color="muted" align="center">
        {t("clubs.invite.explanation")}
      </Text>
      <Button
        label={t("common.shareOnWhatsApp")}
        icon="logo-whatsapp"
        onPress={() => shareToWhatsApp(message)}
      />
      <View className="flex-row gap-2">
        <Button
          label={t("common.copyLink")}
          icon="link-outline"
          variant="secondary"
          size="small"
          className="flex-auto"
          onPress={() => copyText(club.inviteUrl)}
        />
        <Button
          label={t("common.share")}
          icon="share-outline"
          variant="secondary"
          size="small"
          className="flex-auto"
          onPress={() => shareText(message)}
        />
      </View>
      {club.role === "manager" && <RotateCodeButton />}
    </Sheet>
  );
}
