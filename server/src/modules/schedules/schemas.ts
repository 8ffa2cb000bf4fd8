import { z } from "zod";
import { idSchema } from "../../http/validation.ts";
import { courtSchema } from "../clubs/schemas.ts";
import { formatSchema, gameSettingsSchema, localDateSchema } from "../games/schemas.ts";

export const scheduleUpdateSchema = gameSettingsSchema.safeExtend({
  /** 0 is Sunday. */
  weekday: z.number().int().min(0).max(6),
  time: z.iso.time({ precision: -1 }),
  until: localDateSchema,
});

export const scheduleInputSchema = scheduleUpdateSchema.safeExtend({
  id: idSchema.optional(),
  /** The default is today. */
  startDate: localDateSchema.optional(),
});

export const scheduleSchema = z
  .object({
    id: z.string(),
    weekday: z.number(),
    time: z.string(),
    durationMin: z.number(),
    court: courtSchema,
    levelMin: z.number(),
    levelMax: z.number(),
    format: formatSchema,
    feeAmount: z.number().nullable(),
    until: z.string(),
    upcomingGameCount: z.number(),
  })
  .meta({ id: "Schedule" });

export const savedScheduleSchema = z
  .object({
    ...scheduleSchema.shape,
    /** The occurrences that this request skipped, because their court is booked. */
    skippedDates: z.array(z.string()),
  })
  .meta({ id: "SavedSchedule" });

export type Schedule = z.infer<typeof scheduleSchema>;
export type SavedSchedule = z.infer<typeof savedScheduleSchema>;
export type ScheduleInput = z.infer<typeof scheduleInputSchema>;
export type ScheduleUpdate = z.infer<typeof scheduleUpdateSchema>;
