CREATE TABLE "feedback_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"idempotency_key" text NOT NULL,
	"topic" text NOT NULL,
	"body" text NOT NULL,
	"reply_email" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"delivery_state" text DEFAULT 'queued' NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"last_error" text,
	"sent_at" timestamp with time zone,
	CONSTRAINT "feedback_messages_idempotencyKey_unique" UNIQUE("idempotency_key")
);
--> statement-breakpoint
CREATE INDEX "feedback_messages_created_at_index" ON "feedback_messages" USING btree ("created_at");