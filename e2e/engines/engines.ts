import { readdirSync, existsSync } from "node:fs";

/** How to start a browser's WebDriver server, and what to ask of it. */
export interface Engine {
  program: string;
  env?: Record<string, string>;
  capabilities: object;
}

const miniBrowser = () =>
  readdirSync("/usr/lib")
    .map((folder) => `/usr/lib/${folder}/webkit2gtk-4.1/MiniBrowser`)
    .find(existsSync);

export const webKit = (): Engine => ({
  program: "WebKitWebDriver",
  // With no GPU, whether a canvas gets anything from a video is otherwise a matter of timing.
  env: {
    WEBKIT_GST_DMABUF_SINK_DISABLED: "1",
    WEBKIT_GST_DISABLE_GL_SINK: "1",
  },
  capabilities: {
    "webkitgtk:browserOptions": {
      binary: miniBrowser(),
      args: [
        "--automation",
        "--enable-media-stream=true",
        "--enable-mock-capture-devices=true",
      ],
    },
  },
});

export function firefox(prefs: object = {}): Engine {
  const program = process.env.BOOTH_TEST_GECKODRIVER;
  if (!program) throw new Error("Run these with `npm run test:browsers`.");
  return {
    program,
    capabilities: {
      "moz:firefoxOptions": {
        binary: "/usr/bin/firefox-esr",
        args: ["-headless"],
        prefs: {
          "media.navigator.streams.fake": true,
          "media.navigator.permission.disabled": true,
          ...prefs,
        },
      },
    },
  };
}
