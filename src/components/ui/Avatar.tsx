import { Image } from "expo-image";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { Schemas } from "@/api/types";
import { getInitials } from "@/lib/text";
import { getTextColor } from "@/theme/colors";
import { getAvatarColors } from "@/theme/constants";
import { Text } from "./Text";

type MonogramProps = {
  name: string;
  imageUrl: string | null;
  size: number;
  borderRadius: number;
  colors: { background: string; text: string };
};

function Monogram({ name, imageUrl, size, borderRadius, colors }: MonogramProps): ReactNode {
  const frame = { width: size, height: size, borderRadius };
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{ ...frame, backgroundColor: colors.background }}
    >
      {imageUrl ? (
        <Image
          accessibilityLabel=""
          // The signature in the query changes daily, and the image does not.
          source={{ uri: imageUrl, cacheKey: imageUrl.split("?")[0] }}
          recyclingKey={imageUrl}
          style={frame}
        />
      ) : (
        <Text
          weight="bold"
          allowFontScaling={false}
          style={{ color: colors.text, fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {getInitials(name)}
        </Text>
      )}
    </View>
  );
}

type AvatarProps = { player: { name: string; photoUrl: string | null }; size?: number };

export function Avatar({ player: { name, photoUrl }, size = 40 }: AvatarProps): ReactNode {
  const colors = getAvatarColors(name);
  return (
    <Monogram name={name} imageUrl={photoUrl} size={size} borderRadius={size / 2} colors={colors} />
  );
}

type ClubLogoProps = {
  club: Pick<Schemas["ClubPreview"], "name" | "logoUrl" | "accentColor">;
  size?: number;
};

/** A club without a logo gets a monogram on its accent color. */
export function ClubLogo({ club, size = 44 }: ClubLogoProps): ReactNode {
  return (
    <Monogram
      name={club.name}
      imageUrl={club.logoUrl}
      size={size}
      borderRadius={size * 0.3}
      colors={{ background: club.accentColor, text: getTextColor(club.accentColor) }}
    />
  );
}
