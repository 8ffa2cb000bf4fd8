import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button, ClubLogo, Icon, IconButton } from "@/components/ui";
import { usePickPhoto } from "@/lib/usePickPhoto";
import type { ClubValues } from "../clubValues";
import type { PreviewClub } from "./BrandPreview";

type Props = { club: PreviewClub; onChange(logo: ClubValues["logo"]): void };

export function LogoField({ club, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const pickPhoto = usePickPhoto(({ id, url }) => onChange({ id, url }));
  const name = club.name.trim();
  return (
    <View className="flex-row items-center gap-3">
      {club.logoUrl || name ? (
        <ClubLogo club={{ ...club, name }} size={56} />
      ) : (
        <View className="h-14 w-14 items-center justify-center rounded-[17px] bg-tint">
          <Icon name="shield-outline" size={26} color="link" />
        </View>
      )}
      <Button
        label={club.logoUrl ? t("clubs.form.changeLogo") : t("clubs.form.addLogo")}
        icon="image-outline"
        variant="secondary"
        size="small"
        className="shrink"
        requiresConnection
        isLoading={pickPhoto.isPending}
        onPress={pickPhoto.mutate}
      />
      {!!club.logoUrl && (
        <IconButton
          icon="trash-outline"
          label={t("clubs.form.removeLogo")}
          variant="danger"
          onPress={() => onChange(null)}
        />
      )}
    </View>
  );
}
