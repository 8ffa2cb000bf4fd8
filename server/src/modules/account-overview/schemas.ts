import { z } from "zod";
import { userSchema } from "../accounts/schemas.ts";
import { clubPreviewSchema, clubSchema } from "../clubs/schemas.ts";
import { roleSchema } from "../members/schemas.ts";
import { subscriptionSchema } from "../subscriptions/schemas.ts";

export const accountSchema = z
  .object({
    user: userSchema,
    subscription: subscriptionSchema.nullable(),
    clubs: z.array(z.object({ ...clubSchema.shape, role: roleSchema }).meta({ id: "JoinedClub" })),
    joinRequests: z.array(
      z.object({ club: clubPreviewSchema, status: z.enum(["pending", "rejected"]) }),
    ),
    publicUrl: z.string().describe("The origin of shared links"),
    supportEmail: z.string(),
  })
  .meta({ id: "Account" });

export type Account = z.infer<typeof accountSchema>;
