import { test } from "vitest";
import recorded from "../apps/server/test/release-0.1.0/recorded.json";
import { setStage } from "./support";

const stage = setStage();
const { answers, people } = recorded;

test("what the first release kept in a browser opens with no server", async () => {
  const ada = await stage.openPhone({ user: people[0], path: null });
  await ada.context.route(/\/(api|socket\.io)\//, (route) => route.abort());
  await ada.context.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await ada.context.addInitScript(
    (kept) => {
      for (const [key, value] of Object.entries(kept)) {
        localStorage.setItem(`private:${key}`, JSON.stringify(value));
      }
    },
    {
      account: answers["/api/me"],
      wallet: answers["/api/wallet"],
      rolls: answers["/api/rolls"].items,
    },
  );

  await ada.page.goto("/atelier");
  await ada.sees("ada@example.test");
  await ada.sees(/^30$/);
  await ada.tab("Rolls").click();
  await ada.sees("Private");
  await ada.sees(/Dev/);
});
