import sharp from "sharp";
import { describe, expect, test, vi } from "vitest";
import { drawPicture } from "./factories";
import { clientOf, PASSWORD, signIn, signUp } from "./signUp";
import { expectRefusal, useServer } from "./useServer";

const context = useServer();
const MINUTE = 60 * 1000;
const ANN = "ann@example.com";

describe("passwords", () => {
  test("a new account may do nothing but set up its profile", async () => {
    const { server } = context;
    const session = await server
      .client()
      .accounts.signUp({ email: ANN, password: PASSWORD });
    const ann = clientOf(server, session);
    expect(session.account).toMatchObject({
      email: ANN,
      displayName: null,
      portrait: null,
    });

    await expectRefusal(ann.emulsion.wallet(), "profile_needed");
    await expect(
      ann.accounts.saveProfile({ displayName: " \u200bA " }),
    ).rejects.toThrow("Use at least 2 characters.");
    await ann.accounts.saveProfile({ displayName: " Ann\t O'Neil\u0000 " });
    expect((await ann.accounts.me()).displayName).toBe("Ann O'Neil");
    expect((await ann.emulsion.wallet()).emulsion).toBe(0);
  });

  test("an email is one account however it is typed, and a password however its accents are encoded", async () => {
    const { accounts } = context.server.client();
    const password = "crème brûlée";
    const results = await Promise.allSettled(
      [ANN, " ANN@Example.com\n"].map((email) =>
        accounts.signUp({ email, password }),
      ),
    );
    expect(
      results
        .map(({ value, reason }) => value?.account.email ?? reason.code)
        .sort(),
    ).toEqual([ANN, "email_taken"]);

    const session = await accounts.signIn({
      email: "Ann＠example. com",
      password: password.normalize("NFD"),
    });
    expect(session.account.email).toBe(ANN);
    await expectRefusal(
      accounts.signIn({ email: ANN, password: password.toUpperCase() }),
      "wrong_password",
    );
    await expectRefusal(
      accounts.signIn({ email: "nobody@example.com", password }),
      "wrong_password",
    );
  });

  test("guesses sent at once are limited for that email alone, until time has passed", async () => {
    const { server } = context;
    await Promise.all([signUp(server, ANN), signUp(server, "ben@example.com")]);

    const guesses = await Promise.allSettled(
      Array.from({ length: 14 }, (_, index) =>
        signIn(server, ANN, `guess ${index}`),
      ),
    );
    expect(
      guesses.filter(({ reason }) => reason.code === "wrong_password"),
    ).toHaveLength(10);
    await expectRefusal(signIn(server, ANN), "too_many_tries");
    await signIn(server, "ben@example.com");

    await server.pass(15 * MINUTE);
    expect((await signIn(server, ANN)).account.displayName).toBe("Ann");
  });

  test("the database holds neither a password nor a token", async () => {
    const { db } = context.server.app;
    const { token } = await signUp(context.server, ANN);
    const rows = JSON.stringify(
      await db
        .selectFrom("users")
        .innerJoin("sessions", "userId", "users.id")
        .selectAll()
        .execute(),
    );
    expect(rows).toContain("scrypt$32768$8$3$");
    expect(rows).not.toContain(PASSWORD);
    expect(rows).not.toContain(token);
  });
});

describe("sessions", () => {
  test("signing out ends that device's token and socket, and leaves the other device signed in", async () => {
    const { server } = context;
    const phone = await server.phone("Ann");
    const token = await server.app.services.sessions.issue(phone.userId);
    const tablet = await server.phone({ userId: phone.userId, token });
    const rejected = vi.fn();
    phone.credentials.rejected.on(rejected);

    await phone.accounts.signOut(phone.token);

    await expect.poll(() => rejected.mock.calls.length).toBe(1);
    expect(phone.realtime.isConnected).toBe(false);
    await expectRefusal(phone.accounts.me(), "unauthorized");
    expect((await tablet.booths.open("private", "paper")).hostId).toBe(
      phone.userId,
    );
  });

  test("a session expires after 90 days, and is then swept with old reset links", async () => {
    const { app, clock } = context.server;
    const ann = await signUp(context.server, ANN);
    await app.services.resets.makeLink(ann.userId);
    const rowCounts = async () => {
      await app.services.jobs.removeExpired();
      const tables = ["sessions", "tickets"].map((table) =>
        app.db.selectFrom(table).selectAll().execute(),
      );
      return (await Promise.all(tables)).map(({ length }) => length);
    };
    expect(await rowCounts()).toEqual([1, 1]);

    clock.skip(89 * 24 * 60 * MINUTE);
    await ann.accounts.me();
    expect(await rowCounts()).toEqual([1, 0]);
    clock.skip(24 * 60 * MINUTE);
    await expectRefusal(ann.accounts.me(), "unauthorized");
    expect(await rowCounts()).toEqual([0, 0]);
  });
});

test("a portrait is stored square, replaces the last, and survives a bad upload", async () => {
  const { server } = context;
  const [ann, ben] = [await server.phone("Ann"), await server.phone("Ben")];
  const first = await ann.accounts.savePortrait(await drawPicture("red"));
  const second = await ann.accounts.savePortrait(
    await drawPicture("blue", 300, 900),
  );
  await expectRefusal(
    ann.accounts.savePortrait(Buffer.from("not a picture")),
    "picture_type",
  );

  expect(
    await sharp(await ben.http.download(second.portrait)).metadata(),
  ).toMatchObject({
    format: "jpeg",
    width: 512,
    height: 512,
  });
  await expectRefusal(ben.http.download(first.portrait), "not_found");
  expect(await server.mediaKeys()).toHaveLength(1);

  expect((await ann.accounts.savePortrait(null)).portrait).toBeNull();
  expect(await server.mediaKeys()).toEqual([]);
});
