/** The colors of the weather icons, in light and dark mode alike. */
export const WEATHER_COLORS = {
  clear: "#E69500",
  partly_cloudy: "#E69500",
  cloudy: "#7F8BA3",
  rain: "#3B82E0",
  storm: "#7C63D9",
};
