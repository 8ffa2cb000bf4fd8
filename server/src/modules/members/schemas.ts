import { z } from "zod";
import { pageQuerySchema } from "../../http/pagination.ts";
import { clubTimeSchema, createTextSchema, idSchema } from "../../http/validation.ts";
import { playerSchema } from "../accounts/schemas.ts";
import { MEMBERSHIP_STATUSES, ROLES } from "./tables.ts";

export const roleSchema = z.enum(ROLES).meta({ id: "Role" });

export const membershipSchema = z
  .object({
    clubId: z.string(),
    userId: z.string(),
    role: roleSchema,
    status: z.enum(MEMBERSHIP_STATUSES),
  })
  .meta({ id: "Membership" });

export const clubMemberSchema = z
  .object({ ...playerSchema.shape, role: roleSchema })
  .meta({ id: "ClubMember" });

export const joinRequestSchema = z
  .object({ ...playerSchema.shape, requestedAt: clubTimeSchema })
  .meta({ id: "JoinRequest" });

export const memberQuerySchema = pageQuerySchema.extend({
  search: createTextSchema(60, 0).optional(),
  role: roleSchema.optional(),
});

export const decisionInputSchema = z.object({
  userIds: z.array(idSchema).min(1).max(2000),
  status: z.enum(["active", "rejected"]),
});

export type Membership = z.infer<typeof membershipSchema>;
export type ClubMember = z.infer<typeof clubMemberSchema>;
export type JoinRequest = z.infer<typeof joinRequestSchema>;
export type MemberQuery = z.infer<typeof memberQuerySchema>;
