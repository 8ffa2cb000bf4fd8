import { z } from "zod";
import { createPageSchema, pageQuerySchema } from "../../http/pagination.ts";
import { clubTimeSchema, idSchema } from "../../http/validation.ts";
import { playerSchema } from "../accounts/schemas.ts";
import { formEntrySchema } from "../statistics/schemas.ts";
import { MAX_CARDS_PER_TRADE_SIDE, TRADE_ACTIONS } from "./rules.ts";
import { RARITIES, TRADE_STATUSES } from "./tables.ts";

const raritySchema = z.enum(RARITIES).meta({ id: "Rarity" });

export const cardSchema = z
  .object({
    id: z.string(),
    ownerId: z.string(),
    rarity: raritySchema,
    issuedMonth: z.string(),
    subject: playerSchema,
    rating: z.number().nullable().describe("The subject's current rating"),
    winCount: z.number(),
    lossCount: z.number(),
    form: z.array(formEntrySchema).describe("The last five results, oldest first"),
  })
  .meta({ id: "Card" });

export const collectionQuerySchema = pageQuerySchema.extend({ rarity: raritySchema.optional() });

export const collectionSchema = createPageSchema(cardSchema)
  .extend({
    owner: playerSchema,
    canOfferTrade: z.boolean().describe("True for an active member other than the viewer"),
    cardCount: z.number(),
    cardCountByRarity: z.record(raritySchema, z.number()),
    unopenedPackCount: z.number().describe("0 in another member's collection"),
    pendingTradeCount: z.number().describe("0 in another member's collection"),
    nextPackDate: z.iso.date(),
    percentByRarity: z.record(raritySchema, z.number()),
    maxCardsPerTradeSide: z.number(),
  })
  .meta({ id: "Collection" });

export const packSchema = z.object({ cards: z.array(cardSchema) }).meta({ id: "Pack" });

export const tradeSchema = z
  .object({
    id: z.string(),
    status: z.enum(TRADE_STATUSES),
    isIncoming: z.boolean(),
    partner: playerSchema,
    offeredCards: z.array(cardSchema),
    requestedCards: z.array(cardSchema),
    movedCardIds: z.array(z.string()).describe("The cards that block a pending trade"),
    createdAt: clubTimeSchema,
    allowedActions: z.array(z.enum(TRADE_ACTIONS)),
  })
  .meta({ id: "Trade" });

const cardIdsSchema = z
  .array(idSchema)
  .min(1)
  .max(MAX_CARDS_PER_TRADE_SIDE)
  .overwrite((cardIds) => [...new Set(cardIds)]);

export const tradeInputSchema = z.object({
  id: idSchema.optional(),
  toId: idSchema,
  offeredCardIds: cardIdsSchema,
  requestedCardIds: cardIdsSchema,
});

export type Card = z.infer<typeof cardSchema>;
export type Collection = z.infer<typeof collectionSchema>;
export type CollectionQuery = z.infer<typeof collectionQuerySchema>;
export type Pack = z.infer<typeof packSchema>;
export type Trade = z.infer<typeof tradeSchema>;
export type TradeInput = z.infer<typeof tradeInputSchema>;
