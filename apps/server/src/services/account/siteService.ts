import type { Site } from "@booth/protocol";
import type { Dependencies } from "../dependencies";

export class SiteService {
  constructor(private readonly deps: Dependencies) {}

  describe(): Site {
    const { operatorName, operatorContact, providers, mail } =
      this.deps.settings;
    return {
      operatorName,
      operatorContact,
      providers: providers.map(({ id, label }) => ({ id, label })),
      hasLiveFrames: this.deps.settings.liveFrames,
      sendsMail: mail !== null,
      isLocalHttps: this.deps.settings.isLocalHttps,
    };
  }
}
