-- Run as a superuser, after the first migration:
--   psql domain_manager --set password=... --file create-role.sql
CREATE ROLE domain_manager_dns LOGIN PASSWORD :'password';
GRANT USAGE ON SCHEMA powerdns TO domain_manager_dns;
GRANT SELECT ON powerdns.domains, powerdns.records TO domain_manager_dns;
