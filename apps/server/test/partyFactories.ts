import { randomUUID } from "node:crypto";
import { DEFAULT_FRAME_ID, type PartyForm } from "@booth/protocol";
import type { Client } from "../../mobile/src/services/client";
import { boothOf, lockCut } from "./factories";
import type { Phone, TestServer } from "./harness";
import { renderFrames } from "./stripFactories";

export const KNOWS = { knowsParty: true };

export async function hostParty(
  server: TestServer,
  form: Partial<PartyForm> = {},
) {
  const organiser = await server.phone("Olga");
  const { id, code } = await organiser.parties.host(
    {
      title: "Mia's 30th",
      frameStyleId: DEFAULT_FRAME_ID,
      lookId: "natural",
      ...form,
    },
    randomUUID(),
  );
  return { organiser, partyId: id, code: code ?? "" };
}

/** Each gives a name and presses "Sit down", in turn. */
export async function arrive(
  server: TestServer,
  code: string,
  names: readonly string[],
  ownBooth = false,
) {
  const phones: Phone[] = [];
  for (const name of names) {
    const { invites } = server.client();
    const { token, account } = await invites.sitDown(code, name, randomUUID(), {
      ...KNOWS,
      ownBooth,
    });
    phones.push(await server.phone({ token, userId: account.id }));
  }
  return phones;
}

/** The people of a full booth lock, and their host confirms without touching the toggle. */
export async function finishRoll([host, ...guests]: [Client, ...Client[]]) {
  for (const guest of guests) await lockCut(guest);
  await lockCut(host);
  return host.strips.confirm(boothOf(host), renderFrames);
}

export async function screenSecretOf(
  organiser: Client,
  partyId: string,
): Promise<string> {
  return new URL(
    await organiser.parties.screenLink(partyId, organiser.http.baseUrl),
  ).hash.slice(1);
}

/** The files of an uncompressed ZIP, as its central directory lists them. */
export function unzip(zip: Buffer): Map<string, Buffer> {
  const files = new Map<string, Buffer>();
  let at = zip.readUInt32LE(zip.length - 6);
  for (let left = zip.readUInt16LE(zip.length - 12); left > 0; left -= 1) {
    const nameEnd = at + 46 + zip.readUInt16LE(at + 28);
    const header = zip.readUInt32LE(at + 42);
    const start =
      header +
      30 +
      zip.readUInt16LE(header + 26) +
      zip.readUInt16LE(header + 28);
    files.set(
      zip.toString("utf8", at + 46, nameEnd),
      zip.subarray(start, start + zip.readUInt32LE(at + 20)),
    );
    at = nameEnd + zip.readUInt16LE(at + 30) + zip.readUInt16LE(at + 32);
  }
  return files;
}

export async function downloadAll(organiser: Client, partyId: string) {
  const response = await fetch(await organiser.parties.downloadLink(partyId));
  return {
    headers: response.headers,
    files: unzip(Buffer.from(await response.arrayBuffer())),
  };
}
