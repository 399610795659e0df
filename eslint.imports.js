// The layering of docs/architecture.md, as lint rules.

const APP = "apps/mobile/src";
const SERVER = "apps/server/src";

/** For each folder, the sibling folders that it may import. */
const APP_SHARED = ["config", "types", "utils"];
const APP_LAYERS = {
  navigation: ["screens", "components", "hooks", ...APP_SHARED],
  screens: ["components", "hooks", "navigation/types.ts", ...APP_SHARED],
  components: APP_SHARED,
  hooks: ["stores", "services", ...APP_SHARED],
  stores: ["services", ...APP_SHARED],
  services: APP_SHARED,
  config: APP_SHARED,
  types: APP_SHARED,
  utils: APP_SHARED,
};
const SERVER_LAYERS = {
  routes: ["services", "config"],
  realtime: ["services", "config"],
  services: ["domain", "repositories", "adapters", "config"],
  repositories: ["db", "domain"],
  adapters: ["config"],
  db: ["config"],
  domain: [],
};

const zonesOf = (root, layers) =>
  Object.entries(layers).map(([layer, allowed]) => ({
    target: `${root}/${layer}`,
    from: root,
    except: [...new Set([layer, ...allowed])].map((path) => `./${path}`),
    message: `${layer}/ may import only: ${allowed.join(", ") || "protocol"}.`,
  }));

const OTHER_APP = {
  group: ["@booth/server", "@booth/mobile"],
  message: "The apps share only @booth/protocol.",
};
const NODE = { group: ["node:*"], message: "This code also runs on phones." };
const REACT = {
  regex: "^(react|expo|@expo|@react-|zustand|nativewind|sonner-native)",
  message: "This code also runs under Node.",
};
const DEVICE = {
  regex:
    "^(socket\\.io-client|idb-keyval|@react-native-(async-storage|community)|expo-(audio|auth-session|clipboard|crypto|file-system|haptics|image-manipulator|image-picker|keep-awake|media-library|notifications|secure-store|sharing|web-browser))",
  message: "Only services/ touches the socket, storage and device APIs.",
};
const NAVIGATOR = {
  group: ["@react-navigation/*"],
  message: "Components take props; screens navigate.",
};
const TRANSPORT = {
  regex: "^(fastify|@fastify/|socket\\.io)",
  message: "Services never see a request or a socket.",
};
const PURE = {
  regex: "^(?!\\.|@booth/protocol$|immer$)",
  message: "The domain imports only the protocol.",
};
const ENVIRONMENT = {
  object: "process",
  property: "env",
  message: "Only the config modules read the environment.",
};

const refuse = (...patterns) => ({
  "no-restricted-imports": ["error", { patterns: [OTHER_APP, ...patterns] }],
});

export const importRules = (tests) =>
  [
    {
      files: ["{apps,packages}/*/src/**"],
      rules: {
        ...refuse(),
        "import/no-restricted-paths": [
          "error",
          {
            basePath: import.meta.dirname,
            zones: [
              ...zonesOf(APP, APP_LAYERS),
              ...zonesOf(SERVER, SERVER_LAYERS),
              { target: "packages", from: "apps" },
              { target: APP, from: "apps/server" },
              { target: SERVER, from: "apps/mobile" },
            ],
          },
        ],
      },
    },
    {
      files: ["{apps,packages}/*/src/**"],
      ignores: ["apps/*/src/config/**"],
      rules: { "no-restricted-properties": ["error", ENVIRONMENT] },
    },
    { files: ["packages/protocol/src/**"], rules: refuse(NODE, REACT) },
    {
      files: [`${APP}/**`],
      ignores: [`${APP}/services/**`],
      rules: {
        ...refuse(NODE, DEVICE),
        "no-restricted-globals": [
          "error",
          ...["fetch", "XMLHttpRequest", "WebSocket", "localStorage"],
        ],
      },
    },
    { files: [`${APP}/components/**`], rules: refuse(NODE, DEVICE, NAVIGATOR) },
    {
      files: [`${APP}/services/**`],
      ignores: [`${APP}/services/device/**`],
      rules: refuse(NODE, REACT),
    },
    { files: [`${SERVER}/services/**`], rules: refuse(TRANSPORT) },
    {
      files: [`${SERVER}/domain/**`],
      rules: {
        ...refuse(PURE),
        "no-restricted-globals": ["error", "Date", "performance", "crypto"],
        "no-restricted-properties": [
          "error",
          ENVIRONMENT,
          { object: "Math", property: "random" },
        ],
      },
    },
  ].map((block) => ({
    ...block,
    ignores: [...(block.ignores ?? []), ...tests],
  }));
