import { statfs } from "node:fs/promises";

export interface DiskSpace {
  folder: string;
  freeMb: number;
  sizeMb: number;
}

/** Of the disk that holds a folder. */
export async function diskSpaceOf(folder: string): Promise<DiskSpace> {
  const { bavail, blocks, bsize } = await statfs(folder);
  return {
    folder,
    freeMb: (bavail * bsize) / 1e6,
    sizeMb: (blocks * bsize) / 1e6,
  };
}
