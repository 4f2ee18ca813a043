-- The moderator's console. Its functions run with their owner's rights, so a moderator needs none
-- on the tables. Like the server, they lock the identity first and then prayers in id order.
CREATE SCHEMA moderation;
--> statement-breakpoint
CREATE VIEW moderation.queue WITH (security_barrier) AS
SELECT prayers.id AS prayer_id, author_id, text, status, report_count, reasons, reporter_ids
FROM prayers
CROSS JOIN LATERAL (
	SELECT coalesce(array_agg(reason::text ORDER BY reporter_id), '{}') AS reasons,
		coalesce(array_agg(reporter_id ORDER BY reporter_id), '{}') AS reporter_ids
	FROM reports
	WHERE prayer_id = prayers.id AND active AND NOT overruled
) AS standing
WHERE status = 'underReview' OR (status = 'visible' AND report_count > 0)
ORDER BY created_at, prayers.id;
--> statement-breakpoint

CREATE FUNCTION review_prayer(target uuid, verdict prayer_status) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
	UPDATE prayers SET status = verdict WHERE id = target;
	IF NOT FOUND THEN
		RAISE no_data_found USING MESSAGE = format('No prayer has the id %s', target);
	END IF;
END $$;
--> statement-breakpoint
CREATE FUNCTION lock_identity(target uuid) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
	PERFORM FROM identities WHERE anon_id = target FOR UPDATE;
	IF NOT FOUND THEN
		RAISE no_data_found USING MESSAGE = format('No identity has the id %s', target);
	END IF;
END $$;
--> statement-breakpoint

CREATE FUNCTION moderation.approve(prayer_id uuid) RETURNS void
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
	SELECT review_prayer($1, 'visible'::prayer_status);
$$;
--> statement-breakpoint
CREATE FUNCTION moderation.remove(prayer_id uuid) RETURNS void
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
	SELECT review_prayer($1, 'removed'::prayer_status);
$$;
--> statement-breakpoint
CREATE FUNCTION moderation.ban(anon_id uuid) RETURNS void
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
	SELECT lock_identity($1);
	UPDATE identities SET banned = true WHERE identities.anon_id = $1;
	SELECT FROM prayers WHERE author_id = $1 ORDER BY id FOR NO KEY UPDATE;
	UPDATE prayers SET status = 'removed' WHERE author_id = $1;
$$;
--> statement-breakpoint
CREATE FUNCTION moderation.unban(anon_id uuid) RETURNS void
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
	SELECT lock_identity($1);
	UPDATE identities SET banned = false WHERE identities.anon_id = $1;
$$;
--> statement-breakpoint

-- A prayer that is left with no standing report goes back on the wall.
CREATE FUNCTION moderation.dismiss_reports_by(anon_id uuid) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
	reported uuid[];
BEGIN
	PERFORM lock_identity($1);
	reported := ARRAY(SELECT prayer_id FROM reports WHERE reporter_id = $1 AND NOT overruled);
	PERFORM FROM prayers WHERE id = ANY (reported) ORDER BY id FOR NO KEY UPDATE;
	WITH dismissed AS (
		UPDATE reports SET overruled = true WHERE reporter_id = $1 AND NOT overruled
		RETURNING prayer_id, active
	)
	SELECT array_agg(prayer_id) INTO reported FROM dismissed WHERE active;
	-- Going back on the wall clears the count, so no prayer matches both updates.
	UPDATE prayers SET status = 'visible'
	WHERE id = ANY (reported) AND status = 'underReview' AND report_count = 1;
	UPDATE prayers SET report_count = report_count - 1
	WHERE id = ANY (reported) AND report_count > 0;
END $$;
--> statement-breakpoint
REVOKE ALL ON ALL FUNCTIONS IN SCHEMA moderation FROM PUBLIC;
