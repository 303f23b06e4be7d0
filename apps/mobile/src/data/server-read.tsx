import type { UseQueryResult } from "@tanstack/react-query";
import { ApiError } from "@team-mileage/client";
import type { ReactNode } from "react";
import { Failed, instantText, Key, Loading, Stack, Text } from "../ui";
import { useSyncStatus } from "./hooks";

interface ServerReadProps<Data> {
  read: Pick<UseQueryResult<Data>, "data" | "error" | "dataUpdatedAt"> & { refetch(): unknown };
  /** Completes "Loading ..." and "Could not load ...". */
  what: string;
  /** It is one section of a longer screen. */
  compact?: boolean;
  children(data: Data): ReactNode;
}

/** A read's loading and failed states, and the label on data that could not be refreshed. */
export function ServerRead<Data>({ read, what, compact, children }: ServerReadProps<Data>) {
  const { data, error, dataUpdatedAt, refetch } = read;
  const offline = useSyncStatus("connection") === "offline";
  // What the server now refuses to show is not shown from the cache either.
  const refused = error instanceof ApiError && error.failure === "refused";
  if (error && (refused || data === undefined)) {
    return (
      <Failed title={`Could not load ${what}`} error={error} compact={compact} onRetry={() => refetch()} />
    );
  }
  if (data === undefined) return <Loading label={`Loading ${what}`} />;
  return (
    <>
      {(offline || error) && (
        <Stack role="status" row wrap gap="sm">
          <Key tone="warning" label="offline" />
          {dataUpdatedAt > 0 && (
            <Text variant="caption" color="textMuted">
              As of {instantText(dataUpdatedAt)}
            </Text>
          )}
        </Stack>
      )}
      {children(data)}
    </>
  );
}
