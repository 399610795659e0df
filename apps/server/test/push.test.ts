import { expect, test } from "vitest";
import { LocalPush } from "../../mobile/src/services/booth/localPush";
import { fourPhones, lockCut, seat } from "./factories";
import { reconnect, type Phone } from "./harness";
import { confirmStrip } from "./stripFactories";
import { useServer } from "./useServer";

const context = useServer();

const pushOf = ({ realtime }: Phone, isGranted = true) =>
  new LocalPush(realtime, { requestPermission: async () => isGranted });

test("every member hears once that the booth filled and once that the strip was archived", async () => {
  const phones = await fourPhones(context.server);
  const heard = phones.map((phone) => {
    const messages: string[] = [];
    pushOf(phone).onMessage(({ type }) => messages.push(type));
    return messages;
  });
  const [ada, ben] = phones;
  await seat([ada, ben]);
  await ada.booths.leave();

  await seat(phones);
  for (let count = 0; count < 3; count++) {
    await ben.booths.takeCamera();
    ben.realtime.disconnect();
    await reconnect(ben);
  }
  for (const phone of [ben, ...phones.slice(2), ada]) await lockCut(phone);
  await confirmStrip(ada);

  await expect
    .poll(() => heard)
    .toEqual(Array(4).fill(["booth filled", "strip archived"]));
});

test("there is a token only with the permission", async () => {
  const ada = await context.server.phone("Ada");
  expect(await pushOf(ada).register()).toMatch(/^local:./);
  expect(await pushOf(ada, false).register()).toBeNull();
});
