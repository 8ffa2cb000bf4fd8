import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { EditScheduleScreen } from "@/schedules";

export default function EditScheduleRoute(): ReactNode {
  const { scheduleId } = useLocalSearchParams<{ scheduleId: string }>();
  return <EditScheduleScreen scheduleId={scheduleId} />;
}
