import { useSyncStatus } from "../../data";
import { Banner } from "../../ui";

/** Above figures that are summed on the device, which are too low until it has every drive. */
export function StillArriving() {
  const arriving = useSyncStatus("pulling");
  return (
    arriving && (
      <Banner message="Older drives are still arriving on this device, so these figures are not complete." />
    )
  );
}
