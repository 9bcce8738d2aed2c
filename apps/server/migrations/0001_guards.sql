CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'money rows are only ever added';
END $$;
--> statement-breakpoint
CREATE TRIGGER only_added BEFORE UPDATE OR DELETE ON transactions
FOR EACH ROW EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER only_added BEFORE UPDATE OR DELETE ON cash_deposits
FOR EACH ROW EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
-- Room on each page lets a ping rewrite its row without touching the index.
ALTER TABLE presence SET (fillfactor = 60);
