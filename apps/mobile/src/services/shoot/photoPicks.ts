import type { Photo, PhotoPicker } from "../../types/takes";
import { Signal } from "../../utils/signal";

/** A large photo takes seconds to open. Whatever the person chooses meanwhile wins over it. */
export class PhotoPicks {
  readonly changed = new Signal();
  /** A picker has left the screen. */
  readonly closed = new Signal();
  private opening: symbol | null = null;

  get isOpening(): boolean {
    return this.opening !== null;
  }

  /** Some browsers never say that their picker was dismissed, so nothing may wait for this. */
  async pick(picker: PhotoPicker, keep: (photo: Photo) => void) {
    const pick = Symbol();
    let isChosen = false;
    const onChosen = () => {
      if (isChosen) return;
      isChosen = true;
      this.setOpening(pick);
      this.closed.emit();
    };
    try {
      const photo = await picker(onChosen);
      if (photo) onChosen();
      if (!photo || this.opening !== pick) return false;
      keep(photo);
      return true;
    } finally {
      if (!isChosen) this.closed.emit();
      if (this.opening === pick) this.cancel();
    }
  }

  readonly cancel = (): void => this.setOpening(null);

  private setOpening(pick: symbol | null): void {
    this.opening = pick;
    this.changed.emit();
  }
}
