import { type Reader, type Store, sortable, type Writer } from "./store.ts";

/** JSON that stays on this device: named values, and lists that grow at a constant cost. */
export interface LocalData {
  get<Value>(name: string): Promise<Value | undefined>;
  set(name: string, value: unknown): Promise<void>;
  remove(name: string): Promise<void>;
  append(list: string, items: readonly unknown[]): Promise<void>;
  /** Oldest first. */
  items<Item>(list: string): Promise<Item[]>;
  clear(list: string): Promise<void>;
}

interface Access {
  read<Result>(work: (reader: Reader) => Promise<Result>): Promise<Result>;
  write<Result>(work: (writer: Writer) => Promise<Result>): Promise<Result>;
}

export function localData(access: Access, space: string): LocalData {
  const valueKey = (name: string) => `${space}value/${encodeURIComponent(name)}`;
  const listKey = (list: string) => `${space}list/${encodeURIComponent(list)}/`;
  return {
    get: <Value>(name: string) =>
      access.read(async (reader) => (await reader.get<Value>([valueKey(name)]))[0]),
    set: (name, value) => access.write((writer) => writer.put([{ key: valueKey(name), value }])),
    remove: (name) => access.write((writer) => writer.delete([valueKey(name)])),
    append: (list, items) =>
      access.write(async (writer) => {
        const countKey = `${listKey(list)}count`;
        const [count = 0] = await writer.get<number>([countKey]);
        await writer.put([
          { key: `${listKey(list)}part/${sortable(count)}`, value: items },
          { key: countKey, value: count + 1 },
        ]);
      }),
    items: <Item>(list: string) =>
      access.read(async (reader) => {
        const parts = await reader.scan<Item[]>({ prefix: `${listKey(list)}part/` });
        return parts.flatMap((part) => part.value);
      }),
    clear: (list) => access.write((writer) => writer.clear(listKey(list))),
  };
}

/** Local data as part of a transaction that is under way. */
export const localDataWithin = (writer: Writer, space: string) =>
  localData({ read: (work) => work(writer), write: (work) => work(writer) }, space);

/** For what belongs to no account, such as a theme. It outlives sign-out and the erasing of an account. */
export const deviceData = (store: Store) => localData(store, "device/");
