CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"push_token" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash"),
	CONSTRAINT "sessions_push_token_unique" UNIQUE("push_token")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"identifier" text PRIMARY KEY NOT NULL,
	"code_signature" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"identifier" text,
	"name" text DEFAULT '' NOT NULL,
	"search_name" text DEFAULT '' NOT NULL,
	"photo_media_id" uuid,
	"birth_date" date,
	"level" numeric(2, 1) DEFAULT 3 NOT NULL,
	"language" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "users_identifier_unique" UNIQUE("identifier")
);
--> statement-breakpoint
CREATE TABLE "awards" (
	"club_id" uuid NOT NULL,
	"month" text NOT NULL,
	"category" text NOT NULL,
	"user_id" uuid NOT NULL,
	"value" integer NOT NULL,
	CONSTRAINT "awards_club_id_month_category_user_id_pk" PRIMARY KEY("club_id","month","category","user_id")
);
--> statement-breakpoint
CREATE TABLE "cards" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"club_id" uuid NOT NULL,
	"subject_user_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"rarity" text NOT NULL,
	"issued_month" text NOT NULL,
	"is_revealed" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "trades" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"club_id" uuid NOT NULL,
	"from_id" uuid NOT NULL,
	"to_id" uuid NOT NULL,
	"offered_card_ids" uuid[] NOT NULL,
	"requested_card_ids" uuid[] NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "trades_two_members" CHECK ("trades"."from_id" <> "trades"."to_id"),
	CONSTRAINT "trades_card_on_each_side" CHECK (cardinality("trades"."offered_card_ids") > 0 and cardinality("trades"."requested_card_ids") > 0)
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"club_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"game_id" uuid,
	"participant_ids" uuid[],
	"last_sequence" integer DEFAULT 0 NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"last_activity_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "conversations_game_unique" UNIQUE("game_id"),
	CONSTRAINT "conversations_participants_unique" UNIQUE("participant_ids","club_id"),
	CONSTRAINT "conversations_game_kind" CHECK (("conversations"."kind" = 'game') = ("conversations"."game_id" is not null)),
	CONSTRAINT "conversations_private_kind" CHECK (("conversations"."kind" = 'private') = ("conversations"."participant_ids" is not null))
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"conversation_id" uuid NOT NULL,
	"sequence" integer NOT NULL,
	"revision" integer NOT NULL,
	"sender_id" uuid NOT NULL,
	"type" text NOT NULL,
	"body" text NOT NULL,
	"media_id" uuid,
	"waveform" smallint[],
	"reply_to_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "messages_sequence_unique" UNIQUE("conversation_id","sequence")
);
--> statement-breakpoint
CREATE TABLE "read_marks" (
	"conversation_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"last_read_sequence" integer DEFAULT 0 NOT NULL,
	"last_read_at" timestamp (3) with time zone,
	"open_until" timestamp (3) with time zone,
	"is_muted" boolean DEFAULT false NOT NULL,
	CONSTRAINT "read_marks_conversation_id_user_id_pk" PRIMARY KEY("conversation_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "clubs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"logo_media_id" uuid,
	"primary_color" text NOT NULL,
	"accent_color" text NOT NULL,
	"sport" text NOT NULL,
	"payment_link" text,
	"invite_code" text NOT NULL,
	"currency" text NOT NULL,
	"time_zone" text NOT NULL,
	"location_name" text,
	"latitude" double precision,
	"longitude" double precision,
	"created_at" timestamp (3) with time zone NOT NULL,
	"archived_at" timestamp (3) with time zone,
	CONSTRAINT "clubs_invite_code_unique" UNIQUE("invite_code")
);
--> statement-breakpoint
CREATE TABLE "courts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"club_id" uuid NOT NULL,
	"name" text NOT NULL,
	"sort_index" integer NOT NULL,
	"removed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "moments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"club_id" uuid NOT NULL,
	"uploader_id" uuid NOT NULL,
	"media_id" uuid NOT NULL,
	"game_id" uuid,
	"caption" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "games" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"club_id" uuid NOT NULL,
	"court_id" uuid NOT NULL,
	"schedule_id" uuid,
	"schedule_date" date,
	"is_edited" boolean DEFAULT false NOT NULL,
	"tournament_id" uuid,
	"scoring" text DEFAULT 'sets' NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"level_min" numeric(2, 1) NOT NULL,
	"level_max" numeric(2, 1) NOT NULL,
	"format" text NOT NULL,
	"fee_amount" bigint,
	"state" text DEFAULT 'scheduled' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "games_occurrence_unique" UNIQUE("schedule_id","schedule_date"),
	CONSTRAINT "games_time_order" CHECK ("games"."starts_at" < "games"."ends_at"),
	CONSTRAINT "games_level_order" CHECK ("games"."level_min" <= "games"."level_max")
);
--> statement-breakpoint
CREATE TABLE "signups" (
	"game_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"side" text NOT NULL,
	"slot_index" integer NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"is_active" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "signups_game_id_user_id_pk" PRIMARY KEY("game_id","user_id"),
	CONSTRAINT "signups_slot_unique" UNIQUE("game_id","side","slot_index"),
	CONSTRAINT "signups_slot_range" CHECK ("signups"."slot_index" in (0, 1))
);
--> statement-breakpoint
CREATE TABLE "waitlist_entries" (
	"game_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "waitlist_entries_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	CONSTRAINT "waitlist_entries_game_id_user_id_pk" PRIMARY KEY("game_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "balances" (
	"club_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"charged_amount" bigint NOT NULL,
	"paid_amount" bigint NOT NULL,
	"balance" bigint GENERATED ALWAYS AS (paid_amount - charged_amount) STORED NOT NULL,
	"entry_count" integer NOT NULL,
	"reminded_on" date,
	CONSTRAINT "balances_club_id_user_id_pk" PRIMARY KEY("club_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "game_fees" (
	"game_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"entry_id" uuid NOT NULL,
	CONSTRAINT "game_fees_game_id_user_id_pk" PRIMARY KEY("game_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"club_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"sequence_number" integer NOT NULL,
	"kind" text NOT NULL,
	"amount" bigint NOT NULL,
	"balance_after" bigint NOT NULL,
	"note" text NOT NULL,
	"game_id" uuid,
	"reversed_entry_id" uuid,
	"request_id" uuid,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ledger_entries_reversal_unique" UNIQUE("reversed_entry_id"),
	CONSTRAINT "ledger_entries_sequence_unique" UNIQUE("club_id","user_id","sequence_number"),
	CONSTRAINT "ledger_entries_request_unique" UNIQUE("request_id","club_id","user_id"),
	CONSTRAINT "ledger_entries_amount_positive" CHECK ("ledger_entries"."amount" > 0)
);
--> statement-breakpoint
CREATE TABLE "reminder_runs" (
	"club_id" uuid PRIMARY KEY NOT NULL,
	"ran_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"uploader_id" uuid NOT NULL,
	"type" text NOT NULL,
	"content_type" text NOT NULL,
	"width" integer,
	"height" integer,
	"duration_sec" integer,
	"has_thumbnail" boolean NOT NULL,
	"check_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"club_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" text NOT NULL,
	"status" text NOT NULL,
	"requested_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "memberships_club_id_user_id_pk" PRIMARY KEY("club_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id"),
	CONSTRAINT "blocks_distinct_users" CHECK ("blocks"."blocker_id" <> "blocks"."blocked_id")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"club_id" uuid NOT NULL,
	"reporter_id" uuid NOT NULL,
	"content_kind" text NOT NULL,
	"content_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reports_reporter_unique" UNIQUE("content_id","reporter_id")
);
--> statement-breakpoint
CREATE TABLE "monthly_runs" (
	"club_id" uuid NOT NULL,
	"task" text NOT NULL,
	"last_month" text NOT NULL,
	CONSTRAINT "monthly_runs_club_id_task_pk" PRIMARY KEY("club_id","task")
);
--> statement-breakpoint
CREATE TABLE "notification_settings" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"disabled_kinds" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "notifications_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"club_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"link" text NOT NULL,
	"conversation_id" uuid,
	"deduplication_key" text,
	"is_read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "coin_changes" (
	"club_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"month" text NOT NULL,
	"amount" integer NOT NULL,
	CONSTRAINT "coin_changes_club_id_user_id_month_pk" PRIMARY KEY("club_id","user_id","month")
);
--> statement-breakpoint
CREATE TABLE "predictions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"club_id" uuid NOT NULL,
	"game_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"month" text NOT NULL,
	"side" text NOT NULL,
	"stake" integer NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"payout" integer,
	"refund_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "predictions_stake_range" CHECK ("predictions"."stake" between 10 and 500),
	CONSTRAINT "predictions_payout_state" CHECK (("predictions"."status" = 'open') = ("predictions"."payout" is null))
);
--> statement-breakpoint
CREATE TABLE "proposals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"club_id" uuid NOT NULL,
	"conversation_id" uuid NOT NULL,
	"message_id" uuid NOT NULL,
	"from_ids" uuid[] NOT NULL,
	"to_ids" uuid[] NOT NULL,
	"options" timestamp (3) with time zone[] NOT NULL,
	"next_option" timestamp (3) with time zone,
	"duration_min" integer NOT NULL,
	"state" text DEFAULT 'pending' NOT NULL,
	"chosen_time" timestamp (3) with time zone,
	"game_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "proposals_message_id_unique" UNIQUE("message_id")
);
--> statement-breakpoint
CREATE TABLE "player_ratings" (
	"club_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"rating" integer NOT NULL,
	"last_change" integer NOT NULL,
	"win_count" integer NOT NULL,
	"loss_count" integer NOT NULL,
	"streak" integer NOT NULL,
	"longest_win_streak" integer NOT NULL,
	"form" boolean[] NOT NULL,
	CONSTRAINT "player_ratings_club_id_user_id_pk" PRIMARY KEY("club_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "rating_changes" (
	"game_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"club_id" uuid NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"is_win" boolean NOT NULL,
	"before" integer NOT NULL,
	"after" integer NOT NULL,
	"streak" integer NOT NULL,
	CONSTRAINT "rating_changes_game_id_user_id_pk" PRIMARY KEY("game_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "result_revisions" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "result_revisions_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"game_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"before" jsonb,
	"after" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "results" (
	"game_id" uuid PRIMARY KEY NOT NULL,
	"outcome" text NOT NULL,
	"sets" jsonb NOT NULL,
	"winner_side" text NOT NULL,
	"entered_by" uuid NOT NULL,
	"corrected_by" uuid,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "schedules" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"club_id" uuid NOT NULL,
	"court_id" uuid NOT NULL,
	"weekday" integer NOT NULL,
	"time" text NOT NULL,
	"duration_min" integer NOT NULL,
	"level_min" numeric(2, 1) NOT NULL,
	"level_max" numeric(2, 1) NOT NULL,
	"format" text NOT NULL,
	"fee_amount" bigint,
	"start_date" date NOT NULL,
	"until" date NOT NULL,
	"next_date" date NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone,
	CONSTRAINT "schedules_weekday_range" CHECK ("schedules"."weekday" between 0 and 6),
	CONSTRAINT "schedules_level_order" CHECK ("schedules"."level_min" <= "schedules"."level_max")
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"plan" text NOT NULL,
	"active" boolean NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tournament_matches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"tournament_id" uuid NOT NULL,
	"match_index" integer NOT NULL,
	"stage" text NOT NULL,
	"round" integer NOT NULL,
	"group_index" integer,
	"sources" jsonb NOT NULL,
	"sides" jsonb NOT NULL,
	"points" jsonb,
	"game_id" uuid,
	CONSTRAINT "tournament_matches_game_unique" UNIQUE("game_id"),
	CONSTRAINT "tournament_matches_index_unique" UNIQUE("tournament_id","match_index")
);
--> statement-breakpoint
CREATE TABLE "tournaments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"club_id" uuid NOT NULL,
	"name" text NOT NULL,
	"type" text NOT NULL,
	"format" text NOT NULL,
	"entrants" jsonb NOT NULL,
	"group_count" integer,
	"round_count" integer,
	"points_per_match" integer,
	"is_seeded" boolean NOT NULL,
	"court_ids" uuid[] NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"match_duration_minutes" integer NOT NULL,
	"match_count" integer NOT NULL,
	"status" text DEFAULT 'draft' NOT NULL,
	"draw_number" integer DEFAULT 0 NOT NULL,
	"champion_entrant_index" integer,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "tournaments_finished_has_champion" CHECK (("tournaments"."status" = 'finished') = ("tournaments"."champion_entrant_index" is not null))
);
--> statement-breakpoint
CREATE TABLE "weather_forecasts" (
	"latitude" double precision NOT NULL,
	"longitude" double precision NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"condition" text NOT NULL,
	"temperature_celsius" real NOT NULL,
	"rain_probability_percent" real NOT NULL,
	"wind_speed_kph" real NOT NULL,
	CONSTRAINT "weather_forecasts_latitude_longitude_starts_at_pk" PRIMARY KEY("latitude","longitude","starts_at")
);
--> statement-breakpoint
CREATE TABLE "weather_locations" (
	"latitude" double precision NOT NULL,
	"longitude" double precision NOT NULL,
	"refresh_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "weather_locations_latitude_longitude_pk" PRIMARY KEY("latitude","longitude")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "awards" ADD CONSTRAINT "awards_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "awards" ADD CONSTRAINT "awards_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cards" ADD CONSTRAINT "cards_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cards" ADD CONSTRAINT "cards_subject_user_id_users_id_fk" FOREIGN KEY ("subject_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cards" ADD CONSTRAINT "cards_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trades" ADD CONSTRAINT "trades_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trades" ADD CONSTRAINT "trades_from_id_users_id_fk" FOREIGN KEY ("from_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trades" ADD CONSTRAINT "trades_to_id_users_id_fk" FOREIGN KEY ("to_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_game_id_games_id_fk" FOREIGN KEY ("game_id") REFERENCES "public"."games"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_media_id_media_id_fk" FOREIGN KEY ("media_id") REFERENCES "public"."media"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "read_marks" ADD CONSTRAINT "read_marks_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "read_marks" ADD CONSTRAINT "read_marks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "courts" ADD CONSTRAINT "courts_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moments" ADD CONSTRAINT "moments_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moments" ADD CONSTRAINT "moments_uploader_id_users_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moments" ADD CONSTRAINT "moments_media_id_media_id_fk" FOREIGN KEY ("media_id") REFERENCES "public"."media"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moments" ADD CONSTRAINT "moments_game_id_games_id_fk" FOREIGN KEY ("game_id") REFERENCES "public"."games"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "games" ADD CONSTRAINT "games_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "games" ADD CONSTRAINT "games_court_id_courts_id_fk" FOREIGN KEY ("court_id") REFERENCES "public"."courts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signups" ADD CONSTRAINT "signups_game_id_games_id_fk" FOREIGN KEY ("game_id") REFERENCES "public"."games"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signups" ADD CONSTRAINT "signups_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "waitlist_entries" ADD CONSTRAINT "waitlist_entries_game_id_games_id_fk" FOREIGN KEY ("game_id") REFERENCES "public"."games"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "waitlist_entries" ADD CONSTRAINT "waitlist_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "balances" ADD CONSTRAINT "balances_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "balances" ADD CONSTRAINT "balances_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "game_fees" ADD CONSTRAINT "game_fees_game_id_games_id_fk" FOREIGN KEY ("game_id") REFERENCES "public"."games"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "game_fees" ADD CONSTRAINT "game_fees_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "game_fees" ADD CONSTRAINT "game_fees_entry_id_ledger_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."ledger_entries"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_game_id_games_id_fk" FOREIGN KEY ("game_id") REFERENCES "public"."games"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_reversed_entry_id_ledger_entries_id_fk" FOREIGN KEY ("reversed_entry_id") REFERENCES "public"."ledger_entries"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminder_runs" ADD CONSTRAINT "reminder_runs_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_uploader_id_users_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "monthly_runs" ADD CONSTRAINT "monthly_runs_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_settings" ADD CONSTRAINT "notification_settings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coin_changes" ADD CONSTRAINT "coin_changes_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coin_changes" ADD CONSTRAINT "coin_changes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "predictions" ADD CONSTRAINT "predictions_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "predictions" ADD CONSTRAINT "predictions_game_id_games_id_fk" FOREIGN KEY ("game_id") REFERENCES "public"."games"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "predictions" ADD CONSTRAINT "predictions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "proposals" ADD CONSTRAINT "proposals_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "proposals" ADD CONSTRAINT "proposals_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "proposals" ADD CONSTRAINT "proposals_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "proposals" ADD CONSTRAINT "proposals_game_id_games_id_fk" FOREIGN KEY ("game_id") REFERENCES "public"."games"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "player_ratings" ADD CONSTRAINT "player_ratings_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "player_ratings" ADD CONSTRAINT "player_ratings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "result_revisions" ADD CONSTRAINT "result_revisions_game_id_games_id_fk" FOREIGN KEY ("game_id") REFERENCES "public"."games"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "result_revisions" ADD CONSTRAINT "result_revisions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "results" ADD CONSTRAINT "results_game_id_games_id_fk" FOREIGN KEY ("game_id") REFERENCES "public"."games"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "results" ADD CONSTRAINT "results_entered_by_users_id_fk" FOREIGN KEY ("entered_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "results" ADD CONSTRAINT "results_corrected_by_users_id_fk" FOREIGN KEY ("corrected_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedules" ADD CONSTRAINT "schedules_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedules" ADD CONSTRAINT "schedules_court_id_courts_id_fk" FOREIGN KEY ("court_id") REFERENCES "public"."courts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tournament_matches" ADD CONSTRAINT "tournament_matches_tournament_id_tournaments_id_fk" FOREIGN KEY ("tournament_id") REFERENCES "public"."tournaments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tournament_matches" ADD CONSTRAINT "tournament_matches_game_id_games_id_fk" FOREIGN KEY ("game_id") REFERENCES "public"."games"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tournaments" ADD CONSTRAINT "tournaments_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_search_name_id_index" ON "users" USING btree ("search_name","id");--> statement-breakpoint
CREATE INDEX "awards_user_id_club_id_month_index" ON "awards" USING btree ("user_id","club_id","month");--> statement-breakpoint
CREATE INDEX "cards_owner_id_club_id_index" ON "cards" USING btree ("owner_id","club_id");--> statement-breakpoint
CREATE INDEX "trades_from_id_club_id_index" ON "trades" USING btree ("from_id","club_id");--> statement-breakpoint
CREATE INDEX "trades_to_id_club_id_index" ON "trades" USING btree ("to_id","club_id");--> statement-breakpoint
CREATE UNIQUE INDEX "conversations_club_unique" ON "conversations" USING btree ("club_id") WHERE "conversations"."kind" = 'club';--> statement-breakpoint
CREATE INDEX "conversations_participant_ids_index" ON "conversations" USING gin ("participant_ids");--> statement-breakpoint
CREATE INDEX "messages_conversation_id_revision_index" ON "messages" USING btree ("conversation_id","revision");--> statement-breakpoint
CREATE INDEX "messages_sender_id_index" ON "messages" USING btree ("sender_id");--> statement-breakpoint
CREATE INDEX "messages_media_id_index" ON "messages" USING btree ("media_id") WHERE "messages"."media_id" is not null;--> statement-breakpoint
CREATE INDEX "messages_reply_to_id_index" ON "messages" USING btree ("reply_to_id") WHERE "messages"."reply_to_id" is not null;--> statement-breakpoint
CREATE INDEX "read_marks_user_id_last_read_at_index" ON "read_marks" USING btree ("user_id","last_read_at");--> statement-breakpoint
CREATE INDEX "courts_club_id_index" ON "courts" USING btree ("club_id");--> statement-breakpoint
CREATE INDEX "moments_club_id_created_at_id_index" ON "moments" USING btree ("club_id","created_at","id");--> statement-breakpoint
CREATE INDEX "moments_uploader_id_index" ON "moments" USING btree ("uploader_id");--> statement-breakpoint
CREATE INDEX "moments_media_id_index" ON "moments" USING btree ("media_id");--> statement-breakpoint
CREATE INDEX "moments_game_id_index" ON "moments" USING btree ("game_id");--> statement-breakpoint
CREATE INDEX "games_club_id_starts_at_id_index" ON "games" USING btree ("club_id","starts_at","id");--> statement-breakpoint
CREATE INDEX "games_tournament_id_index" ON "games" USING btree ("tournament_id");--> statement-breakpoint
CREATE INDEX "games_starts_at_index" ON "games" USING btree ("starts_at") WHERE "games"."state" = 'scheduled';--> statement-breakpoint
CREATE INDEX "signups_user_id_ends_at_index" ON "signups" USING btree ("user_id","ends_at");--> statement-breakpoint
CREATE INDEX "waitlist_entries_user_id_index" ON "waitlist_entries" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "balances_debtor_index" ON "balances" USING btree ("club_id") WHERE "balances"."balance" < 0;--> statement-breakpoint
CREATE INDEX "ledger_entries_game_id_index" ON "ledger_entries" USING btree ("game_id");--> statement-breakpoint
CREATE INDEX "media_uploader_id_index" ON "media" USING btree ("uploader_id");--> statement-breakpoint
CREATE INDEX "media_check_at_index" ON "media" USING btree ("check_at");--> statement-breakpoint
CREATE INDEX "memberships_user_id_index" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "memberships_club_id_status_index" ON "memberships" USING btree ("club_id","status");--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_index" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "reports_club_id_status_created_at_id_index" ON "reports" USING btree ("club_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_inbox_index" ON "notifications" USING btree ("user_id","created_at","sequence_number") WHERE kind <> 'chat_message';--> statement-breakpoint
CREATE INDEX "notifications_unread_index" ON "notifications" USING btree ("user_id","conversation_id") WHERE not "notifications"."is_read";--> statement-breakpoint
CREATE INDEX "notifications_chat_index" ON "notifications" USING btree ("created_at") WHERE kind = 'chat_message';--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_deduplication_key_user_id_index" ON "notifications" USING btree ("deduplication_key","user_id") WHERE "notifications"."deduplication_key" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "predictions_one_per_player" ON "predictions" USING btree ("game_id","user_id") WHERE "predictions"."status" <> 'refunded';--> statement-breakpoint
CREATE INDEX "predictions_game_id_index" ON "predictions" USING btree ("game_id");--> statement-breakpoint
CREATE INDEX "predictions_club_id_month_user_id_index" ON "predictions" USING btree ("club_id","month","user_id");--> statement-breakpoint
CREATE INDEX "predictions_user_id_club_id_created_at_id_index" ON "predictions" USING btree ("user_id","club_id","created_at","id");--> statement-breakpoint
CREATE INDEX "predictions_open_index" ON "predictions" USING btree ("club_id","user_id") WHERE "predictions"."status" = 'open';--> statement-breakpoint
CREATE INDEX "proposals_game_id_index" ON "proposals" USING btree ("game_id");--> statement-breakpoint
CREATE INDEX "proposals_conversation_id_index" ON "proposals" USING btree ("conversation_id");--> statement-breakpoint
CREATE INDEX "proposals_next_option_index" ON "proposals" USING btree ("next_option");--> statement-breakpoint
CREATE INDEX "player_ratings_club_id_rating_user_id_index" ON "player_ratings" USING btree ("club_id","rating","user_id");--> statement-breakpoint
CREATE INDEX "rating_changes_club_id_starts_at_game_id_index" ON "rating_changes" USING btree ("club_id","starts_at","game_id");--> statement-breakpoint
CREATE INDEX "rating_changes_user_id_club_id_starts_at_game_id_index" ON "rating_changes" USING btree ("user_id","club_id","starts_at","game_id");--> statement-breakpoint
CREATE INDEX "result_revisions_game_id_index" ON "result_revisions" USING btree ("game_id");--> statement-breakpoint
CREATE INDEX "schedules_club_id_index" ON "schedules" USING btree ("club_id");--> statement-breakpoint
CREATE INDEX "schedules_next_date_index" ON "schedules" USING btree ("next_date") WHERE "schedules"."ended_at" is null and "schedules"."next_date" <= "schedules"."until";--> statement-breakpoint
CREATE INDEX "tournaments_club_id_status_ends_at_index" ON "tournaments" USING btree ("club_id","status","ends_at");--> statement-breakpoint
CREATE INDEX "tournaments_club_id_starts_at_id_index" ON "tournaments" USING btree ("club_id","starts_at","id");