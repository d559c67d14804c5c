// Test databases are thrown away, so a commit need not wait for the disk. Child processes inherit the setting.
process.env.PGOPTIONS ??= '-c synchronous_commit=off';
