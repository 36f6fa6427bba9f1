CREATE TABLE "accounts" (
	"id" text PRIMARY KEY NOT NULL,
	"prefs" jsonb,
	"continue_note" jsonb,
	"last_active_on" date DEFAULT current_date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"account_id" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "accounts_last_active_on_index" ON "accounts" USING btree ("last_active_on");--> statement-breakpoint
CREATE INDEX "devices_account_id_index" ON "devices" USING btree ("account_id");