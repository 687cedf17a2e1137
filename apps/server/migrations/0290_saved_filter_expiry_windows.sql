-- When set, it replaces filter.expiresBefore with the current UTC date plus this many days.
ALTER TABLE saved_filters ADD expires_within_days integer;
