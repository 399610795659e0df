import { Device } from "../app/device";
import { Tab } from "../app/tab";
import { Link } from "./link";
import type { World } from "./world";

/** A human being, who may have several tabs, devices and names. */
export class Person {
  readonly link: Link;
  /** The one in their hand. */
  tab: Tab;
  otherTab: Tab | null = null;
  /** The code of the last booth that they saw from inside. */
  oldCode: string | null = null;
  private names = 1;

  constructor(
    readonly world: World,
    readonly name: string,
    /** Everyone has an account, though they may come without signing in to it. */
    readonly accountId: string,
  ) {
    this.link = new Link(world.server.accept);
    this.tab = new Tab(this, new Device());
  }

  get tabs(): Tab[] {
    return this.otherTab ? [this.tab, this.otherTab] : [this.tab];
  }

  newName(): string {
    return `${this.name} ${(this.names += 1)}`;
  }

  reload(): void {
    const closed = this.tab;
    closed.close();
    this.tab = new Tab(this, closed.device);
    this.world.tell("reloaded", this.tab, closed);
  }

  openTab(device: Device): Tab {
    device.wasShared ||= device === this.tab.device;
    this.otherTab = new Tab(this, device);
    this.switchTabs();
    return this.tab;
  }

  /** A tab goes behind another of its browser. A second device stays on. */
  switchTabs(): void {
    const { tab, otherTab } = this;
    if (!otherTab) return;
    [this.tab, this.otherTab] = [otherTab, tab];
    if (tab.device === otherTab.device) tab.setInForeground(false);
    otherTab.setInForeground(true);
  }

  closeOtherTab(): void {
    this.otherTab?.close();
    this.otherTab = null;
  }
}
