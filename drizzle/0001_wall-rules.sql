-- Tells every server process which prayer came, went or changed status, whoever changed it.
CREATE FUNCTION announce_prayer() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	PERFORM pg_notify('prayer_changes', coalesce(NEW.id, OLD.id)::text);
	RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER announce_presence AFTER INSERT OR DELETE ON prayers
	FOR EACH ROW EXECUTE FUNCTION announce_prayer();
--> statement-breakpoint
CREATE TRIGGER announce_status AFTER UPDATE OF status ON prayers
	FOR EACH ROW WHEN (OLD.status <> NEW.status) EXECUTE FUNCTION announce_prayer();
--> statement-breakpoint

-- No transaction updates a prayer twice. A second update has PostgreSQL check the foreign key again,
-- which locks the author after the prayer and deadlocks with their Delete everything.

-- A report counts while it is active and not overruled. The third sends the prayer to review,
-- and a falling count never brings it back.
CREATE FUNCTION count_report() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
	target uuid := coalesce(NEW.prayer_id, OLD.prayer_id);
	change integer := coalesce(NEW.active AND NOT NEW.overruled, false)::integer
		- coalesce(OLD.active AND NOT OLD.overruled, false)::integer;
BEGIN
	IF change = 0 THEN
		RETURN NULL;
	END IF;
	UPDATE prayers SET report_count = report_count + 1, status = 'underReview'
	WHERE id = target AND change = 1 AND status = 'visible' AND report_count + 1 >= 3;
	IF NOT FOUND THEN
		UPDATE prayers SET report_count = report_count + change WHERE id = target;
	END IF;
	RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER count_report AFTER INSERT OR UPDATE OF active OR DELETE ON reports
	FOR EACH ROW EXECUTE FUNCTION count_report();
--> statement-breakpoint

-- Setting a prayer visible is a review, also by a plain UPDATE: its reports never count again.
CREATE FUNCTION overrule_reports() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	UPDATE reports SET overruled = true WHERE prayer_id = NEW.id AND NOT overruled;
	NEW.report_count := 0;
	RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER overrule_reports BEFORE UPDATE OF status ON prayers
	FOR EACH ROW WHEN (NEW.status = 'visible') EXECUTE FUNCTION overrule_reports();
--> statement-breakpoint

-- Delete everything. It locks the identity, then in id order every prayer whose rows the cascade
-- will touch, so that two people who prayed for each other can leave at the same moment.
CREATE FUNCTION erase_identity(leaver uuid) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
	PERFORM FROM identities WHERE anon_id = leaver FOR UPDATE;
	PERFORM FROM prayers WHERE id = ANY (ARRAY(
		SELECT id FROM prayers WHERE author_id = leaver
		UNION ALL SELECT prayer_id FROM pray_actions WHERE anon_id = leaver
		UNION ALL SELECT prayer_id FROM reports WHERE reporter_id = leaver
		UNION ALL SELECT prayer_id FROM offerings WHERE from_anon_id = leaver
	)) ORDER BY id FOR UPDATE;
	DELETE FROM identities WHERE anon_id = leaver;
END $$;
