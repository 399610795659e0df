import { randomUUID } from "node:crypto";
import { lockCut, seat } from "./factories";
import type { Phone, TestServer } from "./harness";
import { confirmStrip } from "./stripFactories";

/** The connected device of someone who took a seat with only a name. */
export async function sitDown(
  server: TestServer,
  code: string,
  name: string,
): Promise<Phone> {
  const { invites } = server.client();
  const { token, account } = await invites.sitDown(code, name, randomUUID());
  return server.phone({ token, userId: account.id });
}

/** A private strip of Ada, Ben and Cleo, who have accounts, and Dev, who has only a name. */
export async function stripWithNameOnly(server: TestServer) {
  const ada = await server.phone("Ada");
  const ben = await server.phone("Ben");
  const cleo = await server.phone("Cleo");
  const dev = await sitDown(server, (await seat([ada, ben, cleo])).code, "Dev");
  for (const phone of [dev, cleo, ben, ada]) await lockCut(phone);
  return { ada, ben, cleo, dev, strip: await confirmStrip(ada) };
}
