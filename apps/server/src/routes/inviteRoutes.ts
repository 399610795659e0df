import { inviteApi, invitePath } from "@booth/protocol";
import type { FastifyInstance } from "fastify";
import type { Settings } from "../config/settings";
import { drawInvitePicture, INVITE_PICTURE } from "./invitePicture";
import type { Route } from "./router";
import { sendPage } from "./web";

const PICTURE_PATH = "/invite.png";
const EVERY_INVITE = invitePath("*");
const HIDDEN = { schema: { hide: true } };

const TITLE = "Take a seat in my photo booth";
const DESCRIPTION =
  "Four friends, one countdown, one strip. It opens in your browser.";

/** Invite links, and the files that let an installed app open them. */
export function inviteRoutes(
  app: FastifyInstance,
  route: Route,
  settings: Settings,
): void {
  const { webRoot, iosAppId, androidApp } = settings;
  // On local HTTPS, `publicUrl` follows the computer's address.
  route(inviteApi.origin, () => ({ origin: settings.publicUrl }));

  // The code is never read here, so a chat's preview takes no seat and learns nothing.
  app.get(EVERY_INVITE, HIDDEN, (request, reply) => {
    const origin =
      settings.publicUrl ?? `${request.protocol}://${request.host}`;
    return sendPage(reply, webRoot, previewTags(origin));
  });

  let picture: Promise<Buffer> | undefined;
  app.get(PICTURE_PATH, HIDDEN, async (_request, reply) =>
    reply
      .type("image/png")
      .header("cache-control", "public, max-age=86400")
      // Chats that run in a browser show it on their own pages.
      .header("cross-origin-resource-policy", "cross-origin")
      .send(await (picture ??= drawInvitePicture())),
  );

  app.get("/.well-known/apple-app-site-association", HIDDEN, (_, reply) => {
    if (!iosAppId) return reply.callNotFound();
    const components = [{ "/": EVERY_INVITE }];
    return { applinks: { details: [{ appIDs: [iosAppId], components }] } };
  });

  app.get("/.well-known/assetlinks.json", HIDDEN, (_, reply) => {
    if (!androidApp) return reply.callNotFound();
    const target = {
      namespace: "android_app",
      package_name: androidApp.id,
      sha256_cert_fingerprints: androidApp.fingerprints,
    };
    return [
      { relation: ["delegate_permission/common.handle_all_urls"], target },
    ];
  });
}

const escapeHtml = (text: string) =>
  text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

function previewTags(origin: string): string {
  const graph = {
    type: "website",
    site_name: "Shared Photo Booth",
    title: TITLE,
    description: DESCRIPTION,
    image: origin + PICTURE_PATH,
    "image:width": String(INVITE_PICTURE.width),
    "image:height": String(INVITE_PICTURE.height),
    "image:alt": "A photo strip of three friends, with one place still empty",
  };
  return [
    `<title>${TITLE}</title>`,
    `<meta name="robots" content="noindex" />`,
    `<meta name="twitter:card" content="summary_large_image" />`,
    ...Object.entries(graph).map(
      ([name, content]) =>
        `<meta property="og:${name}" content="${escapeHtml(content)}" />`,
    ),
  ].join("\n");
}
