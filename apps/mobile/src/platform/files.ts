import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export interface PickedFile extends Pick<Blob, "size" | "arrayBuffer" | "stream"> {
  name: string;
}

/** Null when the person backs out. Any type is offered, since phones know no type for a GPX file. */
export async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync()).assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return {
    name: asset.name,
    size: file.size,
    arrayBuffer: () => file.arrayBuffer(),
    stream: () => file.stream(),
  };
}

/** Opens the share sheet on a phone, and downloads in a browser. */
export async function saveFile(name: string, mimeType: string, content: string | Uint8Array<ArrayBuffer>) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  await file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
