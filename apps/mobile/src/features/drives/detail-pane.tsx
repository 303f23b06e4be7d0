import { Lazy } from "../../navigation/lazy-screen";
import { setParams } from "../../navigation/navigate";

const load = () =>
  import("../drive-detail/drive-detail").then(({ DriveDetail }) => ({ default: DriveDetail }));

/** A drive's detail beside the log. Its code is fetched apart, so that the first card does not wait for it. */
export function DetailPane({ id }: { id: string }) {
  const onClose = () => setParams<"Drives">({ drive: undefined });
  return <Lazy key={id} title="the drive" load={load} props={{ id, onClose }} />;
}
