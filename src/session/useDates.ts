import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { createQueryKey, queryClient } from "@/api/queryClient";
import { useLocale } from "@/i18n/language";
import {
  MINUTES_PER_DAY,
  MILLISECONDS_PER_MINUTE,
  addCalendarDays,
  addWallClockMinutes,
  formatTime,
  formatWallClock,
  getDatePart,
  getMinutesBetween,
} from "@/lib/wallClock";
import { useClub } from "./club";

export type Dates = {
  /** The club's wall-clock time, as `2027-01-12T19:00`. */
  localNow: string;
  /** The club's date, as `2027-01-12`. */
  today: string;
  /** "Today", "Tomorrow", "Yesterday" or "Tue 12 Jan". */
  formatDay(time: string): string;
  /** "Today, 19:00" or "Tue 12 Jan, 19:00". */
  formatDayAndTime(time: string): string;
  /** "Tuesday 12 January". */
  formatLongDate(time: string): string;
  /** "January 2027". */
  formatMonth(time: string): string;
  /** "2 hours ago", or the day once a week has passed. */
  formatAge(time: string): string;
  formatDate(time: string, options: Intl.DateTimeFormatOptions): string;
};

/** Adds the time since the account was fetched to the server's time, so it needs no zone data. */
function getLocalNow(clubTime: string): string {
  const fetchedAt = queryClient.getQueryState(createQueryKey("account", "/me"))?.dataUpdatedAt;
  const elapsedMs = fetchedAt ? Date.now() - fetchedAt : 0;
  const secondsMs = Number(clubTime.slice(17, 19)) * 1000;
  return addWallClockMinutes(clubTime, (elapsedMs + secondsMs) / MILLISECONDS_PER_MINUTE);
}

function useLocalNow(): string {
  const { clubTime } = useClub();
  const [localNow, setLocalNow] = useState(() => getLocalNow(clubTime));
  useEffect(() => {
    const updateLocalNow = (): void => setLocalNow(getLocalNow(clubTime));
    updateLocalNow();
    const timer = setInterval(updateLocalNow, MILLISECONDS_PER_MINUTE);
    return () => clearInterval(timer);
  }, [clubTime]);
  return localNow;
}

/** Formats server times in the club's time zone and the user's language. */
export function useDates(): Dates {
  const { t } = useTranslation();
  const locale = useLocale();
  const localNow = useLocalNow();
  const today = getDatePart(localNow);

  function formatDate(time: string, options: Intl.DateTimeFormatOptions): string {
    return formatWallClock(time, locale, options);
  }

  function formatDay(time: string): string {
    const nearbyDayNames = {
      [addCalendarDays(today, -1)]: t("dates.yesterday"),
      [today]: t("dates.today"),
      [addCalendarDays(today, 1)]: t("dates.tomorrow"),
    };
    return (
      nearbyDayNames[getDatePart(time)] ??
      formatDate(time, { weekday: "short", day: "numeric", month: "short" })
    );
  }

  function formatAge(time: string): string {
    const minuteCount = getMinutesBetween(time, localNow);
    if (minuteCount < 1) {
      return t("dates.justNow");
    }
    if (minuteCount < 60) {
      return t("dates.minutesAgo", { count: minuteCount });
    }
    if (minuteCount < MINUTES_PER_DAY) {
      return t("dates.hoursAgo", { count: Math.floor(minuteCount / 60) });
    }
    const dayCount = Math.floor(minuteCount / MINUTES_PER_DAY);
    return dayCount < 7 ? t("dates.daysAgo", { count: dayCount }) : formatDay(time);
  }

  return {
    localNow,
    today,
    formatDate,
    formatDay,
    formatAge,
    formatDayAndTime: (time) =>
      t("dates.dayAndTime", { day: formatDay(time), time: formatTime(time) }),
    formatLongDate: (time) => formatDate(time, { weekday: "long", day: "numeric", month: "long" }),
    formatMonth: (time) => formatDate(time, { month: "long", year: "numeric" }),
  };
}
