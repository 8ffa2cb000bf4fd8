import { z } from "zod";
import { clubTimeSchema } from "../../http/validation.ts";
import { userSchema } from "../accounts/schemas.ts";
import { clubPreviewSchema, clubSchema } from "../clubs/schemas.ts";
import { roleSchema } from "../members/schemas.ts";
import { subscriptionSchema } from "../subscriptions/schemas.ts";

const joinedClubSchema = z
  .object({
    ...clubSchema.shape,
    role: roleSchema,
    clubTime: clubTimeSchema.describe("The current time, with the club's offset"),
  })
  .meta({ id: "JoinedClub" });

export const accountSchema = z
  .object({
    user: userSchema,
    subscription: subscriptionSchema.nullable(),
    clubs: z.array(joinedClubSchema),
    joinRequests: z.array(
      z.object({ club: clubPreviewSchema, status: z.enum(["pending", "rejected"]) }),
    ),
    publicUrl: z.string().describe("The origin of shared links"),
    supportEmail: z.string(),
  })
  .meta({ id: "Account" });

export type Account = z.infer<typeof accountSchema>;
