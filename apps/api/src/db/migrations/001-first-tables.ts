import { sql } from 'kysely';
import { isPostgres, type Database } from '../tables.ts';

export async function createFirstTables(db: Database): Promise<void> {
  // Both databases then compare text byte by byte, whatever the server's locale.
  const text = isPostgres(db) ? 'text collate "C"' : 'text';
  const id = `id ${text} not null primary key`;
  const ofRescue = `${text} not null references rescues on delete cascade`;
  const ofAccount = `${text} not null references accounts on delete cascade`;
  // For small rows that every write adds: SQLite then flushes one b-tree, not a table and its key.
  const storedInKey = isPostgres(db) ? '' : 'without rowid';

  const statements = `
    create table installation (id integer not null primary key, epoch text not null);

    create table rescues (
      ${id},
      name text not null,
      "nameKey" ${text} not null,
      state text not null,
      "contactEmail" text not null,
      "inviteCode" ${text} not null unique,
      "createdAt" text not null,
      revision integer not null,
      "teamRevision" integer not null
    );
    create index "rescuesByName" on rescues ("nameKey", id);

    create table accounts (
      ${id},
      email ${text} not null unique,
      "displayName" text not null,
      "passwordHash" text not null,
      "rescueId" ${text} references rescues,
      role text,
      "resetCodeHash" text,
      "resetExpiresAt" ${text}
    );
    create index "accountsByRescue" on accounts ("rescueId");

    create table "signIns" (${id}, "accountId" ${ofAccount}, "lastUsedAt" ${text} not null);
    create index "signInsByAccount" on "signIns" ("accountId");

    create table receipts (
      "accountId" ${ofAccount},
      id ${text} not null,
      outcome text not null,
      primary key ("accountId", id)
    ) ${storedInKey};

    create table connections (
      ${id},
      "fromRescueId" ${ofRescue},
      "toRescueId" ${ofRescue},
      status text not null
    );
    create unique index "connectionsFrom" on connections ("fromRescueId", "toRescueId");
    create index "connectionsTo" on connections ("toRescueId");

    create table fosters (${id}, "rescueId" ${ofRescue}, "nameKey" ${text} not null, foster text);
    create index "fostersByName" on fosters ("rescueId", "nameKey", id);

    create table dogs (
      ${id},
      "rescueId" ${ofRescue},
      listing ${text} not null,
      "nameOrder" ${text} not null,
      "nameKey" ${text} not null,
      "breedKey" ${text} not null,
      "chipKey" ${text} not null,
      "fosterId" ${text},
      "alertSource" text,
      "partnerView" text,
      dog text,
      file text
    );
    create index "dogsByName"
      on dogs ("rescueId", "nameOrder", id, listing, "nameKey", "breedKey", "chipKey");
    create index "dogsInFoster" on dogs ("rescueId", "fosterId") where "fosterId" is not null;
    create index "dogsWithDues" on dogs ("rescueId") where "alertSource" is not null;
    create index "dogsShared" on dogs ("rescueId", "nameOrder", id) where "partnerView" is not null;

    create table "dogParts" (${id}, "rescueId" ${ofRescue}, "dogId" ${text} not null) ${storedInKey};

    create table "mediaObjects" (${id}, "rescueId" ${text} not null, "removeAfter" ${text});
    create index "mediaByRescue" on "mediaObjects" ("rescueId");
    create index "mediaToRemove" on "mediaObjects" ("removeAfter") where "removeAfter" is not null;

    create table "keptPictures" (
      ${id},
      "rescueId" ${ofRescue},
      documents text not null,
      "keptUntil" ${text} not null
    );

    create table runs (${id}, "ownerRescueId" ${text} not null, run text);

    create table "runDogs" (
      "runId" ${text} not null references runs on delete cascade,
      "dogId" ${text} not null,
      primary key ("runId", "dogId")
    );
    create index "runsByDog" on "runDogs" ("dogId");

    create table changes (
      "rescueId" ${ofRescue},
      kind ${text} not null,
      id ${text} not null,
      revision integer not null,
      priority integer not null,
      bytes integer not null,
      gone integer not null,
      primary key ("rescueId", kind, id)
    ) ${storedInKey};
    create index "changesByRevision"
      on changes ("rescueId", revision, priority, kind, id, bytes, gone)`;

  for (const statement of statements.split(';')) await sql.raw(statement).execute(db);
}
