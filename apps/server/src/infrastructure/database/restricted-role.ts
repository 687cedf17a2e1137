import type pg from 'pg';

export const RESTRICTED_ROLE = 'domain_manager_restricted';

/** Creates the role that transactions switch to when the connection's own role bypasses policies. */
export async function grantRestrictedRole(client: pg.ClientBase): Promise<void> {
  await client.query(`
    DO $$ BEGIN
      IF row_security_active('outgoing_mail') THEN RETURN; END IF;
      BEGIN
        CREATE ROLE ${RESTRICTED_ROLE} NOLOGIN ROLE CURRENT_USER;
      EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
      END;
      GRANT USAGE ON SCHEMA public TO ${RESTRICTED_ROLE};
      GRANT SELECT, INSERT, UPDATE, DELETE ON ALL TABLES IN SCHEMA public TO ${RESTRICTED_ROLE};
      GRANT USAGE ON ALL SEQUENCES IN SCHEMA public TO ${RESTRICTED_ROLE};
    END $$`);
}
