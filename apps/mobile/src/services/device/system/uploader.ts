import type { Uploader } from "../../transport/http";

/** Phones and browsers both report an upload's progress only through XMLHttpRequest. */
export const uploader: Uploader = (outgoing) =>
  new Promise((resolve, reject) => {
    const { method, url, headers, body, signal, onProgress } = outgoing;
    const fail = () => reject(new Error("The upload did not get through."));
    if (signal.aborted) return fail();

    const request = new XMLHttpRequest();
    request.open(method, url);
    for (const [name, value] of Object.entries(headers)) {
      request.setRequestHeader(name, value);
    }
    request.upload.onprogress = ({ loaded, total }) => {
      if (total > 0) onProgress?.(loaded / total);
    };
    request.onload = () =>
      resolve({ status: request.status, text: request.responseText });
    request.onerror = request.onabort = request.ontimeout = fail;
    signal.addEventListener("abort", () => request.abort());
    request.send(body?.slice());
  });
