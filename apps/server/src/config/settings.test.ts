import { expect, test } from "vitest";
import { readSettings } from "./settings";

test("a variable that is empty or blank counts as unset", () => {
  const blanks = {
    HOST: "",
    PORT: " ",
    DATA_DIR: "",
    PUBLIC_URL: "",
    DATABASE_URL: "",
    S3_URL: "\n",
    TRUST_PROXY: "",
  };
  expect(readSettings(blanks)).toEqual(readSettings({}));
});

test("settings are taken as people write them", () => {
  expect(
    readSettings({
      PORT: " 8080\r",
      PUBLIC_URL: "https://Booth.Example.org/",
      TRUST_PROXY: "loopback, 10.0.0.0/8",
      S3_URL: "https://s3.example.org/booth/",
      S3_PREFIX: "media",
      S3_ACCESS_KEY_ID: "id",
      S3_SECRET_ACCESS_KEY: "secret",
    }),
  ).toMatchObject({
    port: 8080,
    publicUrl: "https://booth.example.org",
    trustedProxies: ["loopback", "10.0.0.0/8"],
    s3: { url: "https://s3.example.org/booth", prefix: "media/" },
  });
});

test.each([
  ["PORT", "70000"],
  ["PORT", "3e3"],
  ["PUBLIC_URL", "booth.example.org"],
  ["PUBLIC_URL", "https://example.org/booth"],
  ["DATABASE_URL", "mysql://booth:hunter2@localhost/booth"],
  ["TRUST_PROXY", "true"],
  ["TRUST_PROXY", "0.0.0.0/0"],
  ["S3_PREFIX", "../other"],
  ["LOG_LEVEL", "loud"],
  ["METRICS_TOKEN", "hunter2"],
])("%s=%s is refused by name, without repeating it", (name, value) => {
  const read = () => readSettings({ [name]: value });
  expect(read).toThrow(new RegExp(`^${name} must [^\\n]*\\.$`));
  expect(read).not.toThrow("hunter2");
});

test("every wrong setting is named at once, and so is the missing part of a group", () => {
  expect(() => readSettings({ PORT: "x", LOG_LEVEL: "x" })).toThrow(
    /^PORT .*\nLOG_LEVEL /,
  );
  expect(() =>
    readSettings({
      S3_URL: "https://s3.example.org/booth",
      S3_ACCESS_KEY_ID: "id",
    }),
  ).toThrow("S3_SECRET_ACCESS_KEY must be set, because S3_URL is.");
});
