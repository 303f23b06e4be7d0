import { useQuery } from "@tanstack/react-query";
import type { Page, StatementStatus, StatementSummary } from "@team-mileage/domain";
import { useLogbook } from "../../data";

/** Small enough that working out a page does not hold up the server. */
const PAGE_SIZE = 100;

/** Every page, since a bulk action is on all that the list shows. */
export function useStatements(filter: { status?: StatementStatus; member?: string }) {
  const { api } = useLogbook();
  return useQuery({
    queryKey: ["/statements", filter, "every page"],
    async queryFn({ signal }) {
      const statements: StatementSummary[] = [];
      let cursor: string | undefined;
      do {
        const query = { ...filter, cursor, limit: PAGE_SIZE };
        const page = await api.request<Page<StatementSummary>>("GET", "/statements", { query, signal });
        statements.push(...page.items);
        cursor = page.next ?? undefined;
      } while (cursor);
      return statements;
    },
  });
}
