import { randomUUID } from "node:crypto";
import { mkdirSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { AwsClient } from "aws4fetch";
import { Daemon, freePorts } from "./daemon";
import { seaweedProgram } from "./programs";

const PARTS = ["s3", "master", "volume", "filer"];
const PORT_FLAGS = PARTS.flatMap((part) => [
  `${part}.port`,
  `${part}.port.grpc`,
]);

export async function startSeaweed(folder: string, started: Daemon[]) {
  const program = seaweedProgram();
  const [accessKey, secretKey] = ["booth", randomUUID()];
  const identity = {
    name: "booth",
    credentials: [{ accessKey, secretKey }],
    actions: ["Admin", "Read", "Write", "List"],
  };
  mkdirSync(folder);
  writeFileSync(
    join(folder, "s3.json"),
    JSON.stringify({ identities: [identity] }),
  );

  const ports = await freePorts(PORT_FLAGS.length);
  const args = [
    "server",
    "-dir=.",
    "-ip=127.0.0.1",
    "-ip.bind=127.0.0.1",
    "-master.telemetry=false",
    "-master.volumeSizeLimitMB=500",
    "-volume.max=50",
    "-volume.minFreeSpace=0",
    "-s3",
    "-s3.config=s3.json",
    "-s3.port.iceberg=0",
    "-s3.localSocket=s3.sock",
    "-filer.localSocket=filer.sock",
    ...PORT_FLAGS.map((flag, index) => `-${flag}=${ports[index]}`),
  ];
  const daemon = new Daemon(program, args, { cwd: folder }, "SIGKILL");
  process.once("exit", () => {
    // It puts these in /tmp whatever its flags say.
    for (const [index, part] of PARTS.entries()) {
      rmSync(`/tmp/seaweedfs-${part}-grpc-${ports[2 * index + 1]}.sock`, {
        force: true,
      });
    }
  });
  started.push(daemon);

  const S3_URL = `http://127.0.0.1:${ports[0]}/booth`;
  const s3 = new AwsClient({
    service: "s3",
    accessKeyId: accessKey,
    secretAccessKey: secretKey,
    retries: 0,
  });
  await daemon.waitFor(async () => {
    await s3.fetch(S3_URL, { method: "PUT" });
    // The first write creates a volume, after which the master warms up for 15 s.
    for (const name of ["first", "second"]) {
      const { ok, status } = await s3.fetch(`${S3_URL}/${name}`, {
        method: "PUT",
        body: name,
      });
      if (!ok) throw new Error(`The bucket answered ${status}.`);
    }
  });
  return {
    S3_URL,
    S3_ACCESS_KEY_ID: accessKey,
    S3_SECRET_ACCESS_KEY: secretKey,
  };
}
