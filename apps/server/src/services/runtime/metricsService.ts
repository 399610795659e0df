import { BoothState } from "@booth/protocol";
import {
  collectDefaultMetrics,
  Counter,
  Gauge,
  Histogram,
  Registry,
} from "prom-client";
import { spreadOf } from "../../domain/booth/countdown";
import type { BoothChange } from "../booth/boothAnnouncer";
import type { BoothChanges } from "../booth/boothChanges";
import type { Dependencies } from "../dependencies";

const OPEN_STATES = BoothState.options.filter((state) => state !== "closed");

/** For Prometheus. `booth_booths` covers the whole deployment, and the rest this instance. */
export class MetricsService {
  private readonly registry = new Registry();
  private readonly registers = [this.registry];

  readonly connections = new Gauge({
    name: "booth_connections",
    help: "Signed-in sockets.",
    registers: this.registers,
  });
  readonly requests = new Histogram({
    name: "booth_request_seconds",
    help: "Time to answer an HTTP request.",
    labelNames: ["method", "route", "status"],
    buckets: [0.005, 0.025, 0.1, 0.5, 2.5, 10],
    registers: this.registers,
  });
  readonly commands = new Counter({
    name: "booth_commands_total",
    help: "Socket commands, by outcome: ok or the refusal's code.",
    labelNames: ["command", "outcome"],
    registers: this.registers,
  });
  readonly uploadFailures = new Counter({
    name: "booth_upload_failures_total",
    help: "Uploads that were refused or failed, by the refusal's code.",
    labelNames: ["code"],
    registers: this.registers,
  });
  private readonly booths = new Gauge({
    name: "booth_booths",
    help: "Open booths by state, across all instances.",
    labelNames: ["state"],
    registers: this.registers,
  });
  private readonly fills = new Histogram({
    name: "booth_fill_seconds",
    help: "Time that a booth waited for its fourth seat.",
    buckets: [5, 15, 30, 60, 120, 300, 600, 1800],
    registers: this.registers,
  });
  private readonly spreads = new Histogram({
    name: "booth_shutter_spread_seconds",
    help: "First shutter to last in one countdown, by the phones' own reports.",
    buckets: [0.002, 0.005, 0.01, 0.02, 0.05, 0.1, 0.25, 1],
    registers: this.registers,
  });

  constructor(
    private readonly deps: Dependencies,
    changes: BoothChanges,
  ) {
    changes.observe((change) => this.record(change));
    if (deps.settings.metricsToken)
      collectDefaultMetrics({ register: this.registry });
  }

  async report(): Promise<{ contentType: string; text: string }> {
    const { booths, registry, deps } = this;
    // The rest matters most when the database is away, so then only the booths are left out.
    const counts = await deps.store.counts
      .openBoothsByState()
      .catch(() => null);
    booths.reset();
    for (const state of counts ? OPEN_STATES : []) {
      booths.set(
        { state },
        counts?.find((row) => row.state === state)?.count ?? 0,
      );
    }
    return {
      contentType: registry.contentType,
      text: await registry.metrics(),
    };
  }

  private record({ before, after }: BoothChange): void {
    if (!before) return;
    if (before.state === "waiting" && after.filledAt !== null) {
      this.fills.observe((after.filledAt - before.waitingSince) / 1000);
    }
    const spread = spreadOf(after);
    if (spread !== null && spreadOf(before) === null)
      this.spreads.observe(spread / 1000);
  }
}
