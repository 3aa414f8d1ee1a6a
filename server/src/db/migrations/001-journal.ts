import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table accounts (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      created_at timestamptz not null
    );

    create table deleted_accounts (
      id uuid primary key,
      expires_at timestamptz not null
    );

    create table emailed_codes (
      email text not null,
      purpose text not null,
      code_hash text not null,
      attempts integer not null,
      expires_at timestamptz not null,
      primary key (email, purpose)
    );

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      account_id uuid not null references accounts on delete cascade,
      expires_at timestamptz not null
    );
    create index on sessions (account_id);

    create table refresh_tokens (
      token_hash text primary key,
      session_id uuid not null references sessions on delete cascade,
      predecessor_hash text
    );
    create index on refresh_tokens (session_id);

    create table families (
      id uuid primary key default gen_random_uuid(),
      owner_user_id uuid not null references accounts,
      created_at timestamptz not null,
      premium_expires_at timestamptz,
      head_seq bigint not null default 0,
      head_commit uuid not null default gen_random_uuid(),
      journal_bytes bigint not null default 0,
      join_code_hash text unique,
      join_code_expires_at timestamptz
    );
    create index on families (owner_user_id);

    create table adults (
      account_id uuid primary key references accounts,
      family_id uuid not null references families on delete cascade,
      joined_at timestamptz not null,
      join_code_hash text
    );
    create index on adults (family_id);

    create table commits (
      family_id uuid not null references families on delete cascade,
      token uuid not null,
      primary key (family_id, token)
    );

    -- The body is json and not jsonb, because json keeps the text, which a pull sends on as it is.
    create table documents (
      family_id uuid not null references families on delete cascade,
      id text collate "C" not null,
      seq bigint not null,
      body json not null,
      type text not null,
      is_deleted boolean not null,
      size_bytes integer not null,
      owner_ids text[],
      photo_keys text[] not null,
      primary key (id, family_id),
      unique (family_id, seq)
    );

    create table photos (
      key text primary key,
      family_id uuid not null references families on delete cascade,
      size_bytes integer not null,
      sha256 text not null,
      uploaded_at timestamptz not null
    );
    create index on photos (family_id) include (size_bytes);

    create table backups (
      id uuid primary key,
      family_id uuid not null references families on delete cascade,
      seq bigint not null,
      created_at timestamptz not null,
      expires_at timestamptz,
      photo_keys text[] not null,
      unique (family_id, seq)
    );

    create table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );
  `.execute(db);
}
