import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- These rows outlive their family, or erasing it would also erase the knowledge of a refund.
    create table subscriptions (
      store text not null,
      id text not null,
      family_id uuid references families on delete set null,
      last_bought_at timestamptz not null,
      is_replaced boolean not null default false,
      primary key (store, id)
    );
    create index on subscriptions (family_id);

    create table subscription_terms (
      store text not null,
      subscription_id text not null,
      id text not null,
      premium_until timestamptz,
      stated_at timestamptz not null,
      primary key (store, subscription_id, id),
      foreign key (store, subscription_id) references subscriptions on delete cascade
    );
  `.execute(db);
}
