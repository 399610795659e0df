import { SERVER_URL } from "../config/environment";
import type { Push } from "../types/push";
import { createClient } from "./client";
import { mediaCache } from "./device/storage/mediaCache";
import { newId } from "./device/system/newId";
import { uploader } from "./device/system/uploader";
import { notifier } from "./device/system/notifier";
import { LocalPush } from "./booth/localPush";
import { MediaService } from "./strips/mediaService";

/** The app's one set of services, on this device. */
export const client = createClient({ baseUrl: SERVER_URL, newId, uploader });
export const media = new MediaService(client.http, mediaCache);
export const push: Push = new LocalPush(client.realtime, notifier);
