import type { Migration } from "kysely";
import * as accounts from "./accounts";
import * as booths from "./booths";
import * as crossedPresses from "./crossedPresses";
import * as looks from "./looks";
import * as parties from "./parties";
import * as practiceGuests from "./practiceGuests";
import * as replacedCodes from "./replacedCodes";
import * as rounds from "./rounds";
import * as safety from "./safety";
import * as stripPoses from "./stripPoses";
import * as strips from "./strips";
import * as upkeep from "./upkeep";
import * as userKinds from "./userKinds";
import * as wallet from "./wallet";

/** They run in order of name. A released migration is never edited: add another. */
export const migrations: Record<string, Migration> = {
  "0001-accounts": accounts,
  "0002-booths": booths,
  "0003-upkeep": upkeep,
  "0004-wallet": wallet,
  "0005-strips": strips,
  "0006-safety": safety,
  "0007-user-kinds": userKinds,
  "0008-rounds": rounds,
  "0009-practice-guests": practiceGuests,
  "0010-strip-poses": stripPoses,
  "0011-looks": looks,
  "0012-replaced-codes": replacedCodes,
  "0013-parties": parties,
  "0014-crossed-presses": crossedPresses,
};
