CREATE EXTENSION IF NOT EXISTS btree_gist;
--> statement-breakpoint
ALTER TABLE "games" ADD CONSTRAINT "games_court_overlap"
  EXCLUDE USING gist ("court_id" WITH =, tstzrange("starts_at", "ends_at") WITH &&)
  WHERE ("state" <> 'cancelled');
--> statement-breakpoint
ALTER TABLE "signups" ADD CONSTRAINT "signups_player_overlap"
  EXCLUDE USING gist ("user_id" WITH =, tstzrange("starts_at", "ends_at") WITH &&)
  WHERE ("is_active");
