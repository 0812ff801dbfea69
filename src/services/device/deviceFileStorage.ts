import { File, Paths } from "expo-file-system";

import { createSerialQueue } from "../../lib/serialQueue";
import type { KeyValueStorage } from "../KeyValueStorage";

// The foreground and the background task can share a process, and with it the temporary file.
const enqueue = createSerialQueue();

// The system can purge the cache directory, which would remove the offline copy of the warnings.
function getFile(key: string, extension: string): File {
  return new File(Paths.document, `${key}.${extension}`);
}

/** Stores each value in its own file. */
export const deviceFileStorage: KeyValueStorage = {
  getItem: (key) =>
    enqueue(async () => {
      const file = getFile(key, "json");
      return file.exists ? file.text() : null;
    }),

  setItem: (key, value) =>
    enqueue(async () => {
      // A write that a full disk interrupts must leave the previous value whole.
      const temporaryFile = getFile(key, "tmp");
      temporaryFile.write(value);
      await temporaryFile.move(getFile(key, "json"), { overwrite: true });
    }),
};
