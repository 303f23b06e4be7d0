import { keepPreviousData, type UseQueryResult, useQuery, useQueryClient } from "@tanstack/react-query";
import type { Api } from "@team-mileage/client";
import { HOUR_MS } from "@team-mileage/domain";
import { client } from "./client";
import { useClientState, useLogbook } from "./hooks";

type Query = NonNullable<Parameters<Api["request"]>[2]>["query"];

/** A GET, cached for the account under the key `[path, query]`. Show it with `<ServerRead>`. */
export function useServerRead<Reply>(
  path: string,
  query?: Query,
  options?: { enabled?: boolean; keepPrevious?: boolean },
): UseQueryResult<Reply> {
  const { api } = useLogbook();
  return useQuery<Reply>({
    queryKey: [path, query],
    queryFn: ({ signal }) => api.request<Reply>("GET", path, { query, signal }),
    enabled: options?.enabled,
    placeholderData: options?.keepPrevious ? keepPreviousData : undefined,
  });
}

/** For actions that only the server can decide. It resolves once the reads on show and the account are fresh. */
export function useServerWrite() {
  const { api, sync } = useLogbook();
  const queries = useQueryClient();
  return async <Reply>(method: "POST" | "PUT" | "PATCH" | "DELETE", path: string, body?: unknown) => {
    const reply = await api.request<Reply>(method, path, { body });
    await Promise.all([queries.invalidateQueries(), sync.syncNow()]);
    return reply;
  };
}

export interface About {
  version: string;
  mail: boolean;
  router: boolean;
  newTeams: boolean;
  tiles: { url: string; credit: string } | null;
}

/** What the server offers. Undefined until it has answered. */
export function useAbout(): About | undefined {
  const { serverUrl } = useClientState();
  return useQuery({
    queryKey: ["/about", serverUrl],
    queryFn: () => client.publicApi.request<About>("GET", "/about"),
    staleTime: HOUR_MS,
    retryOnMount: false,
  }).data;
}

/** Two reads as one, for a `<ServerRead>` that needs both. It is as old as the older. */
export function bothReads<First, Second>(first: UseQueryResult<First>, second: UseQueryResult<Second>) {
  return {
    data: first.data && second.data ? ([first.data, second.data] as const) : undefined,
    error: first.error ?? second.error,
    dataUpdatedAt: Math.min(first.dataUpdatedAt, second.dataUpdatedAt),
    refetch: () => Promise.all([first.refetch(), second.refetch()]),
  };
}
