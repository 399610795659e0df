import type { Kysely } from "kysely";
import type { AccountTables } from "./accounts";
import type { BoothTables } from "./booths";
import type { PartyTables } from "./parties";
import type { SafetyTables } from "./safety";
import type { StripTables } from "./strips";
import type { RuntimeTables } from "./runtime";
import type { WalletTables } from "./wallet";

// Column types are those that SQLite and PostgreSQL share: moments are milliseconds, flags are
// 0 or 1, and lists are JSON text.
export type Tables = AccountTables &
  BoothTables &
  PartyTables &
  SafetyTables &
  StripTables &
  RuntimeTables &
  WalletTables;

export type Db = Kysely<Tables>;
