import { SERVER_URL } from "../config/environment";
import type { Push } from "../types/push";
import { createClient } from "./client";
import { mediaCache } from "./device/mediaCache";
import { newId } from "./device/newId";
import { uploader } from "./device/uploader";
import { notifier } from "./device/notifier";
import { LocalPush } from "./localPush";
import { MediaService } from "./mediaService";

/** The app's one set of services, on this device. */
export const client = createClient({ baseUrl: SERVER_URL, newId, uploader });
export const media = new MediaService(client.http, mediaCache);
export const push: Push = new LocalPush(client.realtime, notifier);
