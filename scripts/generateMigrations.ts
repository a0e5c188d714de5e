import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { readMigrationFiles } from 'drizzle-orm/migrator';
import { execa } from 'execa';

const MIGRATIONS_DIRECTORY = 'src/database/migrations';

// No format has been released, so each database has one initial migration, which this replaces.
// The first release must remove the rmSync call: later changes then become further migrations.
for (const appDirectory of ['apps/mobile', 'apps/server']) {
  rmSync(path.join(appDirectory, MIGRATIONS_DIRECTORY), { recursive: true, force: true });
  await execa('drizzle-kit', ['generate', '--name', 'initial'], {
    cwd: appDirectory,
    preferLocal: true,
    stdio: 'inherit',
  });
}

// The phone cannot read SQL files from its bundle, so it imports their statements as JSON.
const phoneMigrationsDirectory = path.join('apps/mobile', MIGRATIONS_DIRECTORY);
const statements = readMigrationFiles({ migrationsFolder: phoneMigrationsDirectory }).map(
  ({ sql }) => sql.map((statement) => statement.trim()),
);
writeFileSync(
  path.join(phoneMigrationsDirectory, 'statements.json'),
  `${JSON.stringify(statements, null, 2)}\n`,
);
