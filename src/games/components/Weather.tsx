import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Schemas } from "@/api/types";
import { Card, Icon, Text, type IconName } from "@/components/ui";
import { WEATHER_COLORS } from "@/theme/weatherColors";
import { formatTemperature } from "../text";

type Weather = Schemas["Weather"];

export const WEATHER_ICONS: Record<Weather["condition"], IconName> = {
  clear: "sunny",
  partly_cloudy: "partly-sunny",
  cloudy: "cloudy",
  rain: "rainy",
  storm: "thunderstorm",
};

export function WeatherCard({ weather }: { weather: Weather }): ReactNode {
  const { t } = useTranslation();
  const { condition, rainProbabilityPercent: rain, windSpeedKph: wind } = weather;
  return (
    <Card className="flex-row items-center gap-3">
      <Icon name={WEATHER_ICONS[condition]} size={36} customColor={WEATHER_COLORS[condition]} />
      <View className="flex-1">
        <Text variant="heading">
          {t(`games.weather.${condition}`, { temperature: formatTemperature(weather) })}
        </Text>
        <Text variant="caption" color="muted">
          {t("games.weather.details", { rain, wind })}
        </Text>
      </View>
    </Card>
  );
}
