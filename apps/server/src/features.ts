import { accountRoutes } from "./accounts/routes.ts";
import { nightlyBackups } from "./admin/nightly-backup.ts";
import type { Context } from "./context.ts";
import { binSchedule } from "./drives/empty-bin.ts";
import { driveRoutes } from "./drives/routes.ts";
import { favoriteRoutes } from "./favorites/routes.ts";
import { historyRoutes } from "./history/routes.ts";
import { aboutRoutes } from "./http/about.ts";
import type { Api } from "./http/api.ts";
import { healthRoutes } from "./http/health.ts";
import { openApiRoutes } from "./http/openapi.ts";
import { webAppRoutes } from "./http/web-app.ts";
import { liveRoutes } from "./live/routes.ts";
import { relayRoutes } from "./mail/routes.ts";
import { payrollRoutes } from "./payroll/routes.ts";
import { preferenceRoutes } from "./preferences/routes.ts";
import { programRoutes } from "./rates/program-routes.ts";
import { purposeRoutes } from "./rates/purpose-routes.ts";
import { repricingRoutes } from "./rates/repricing-routes.ts";
import { reportJobRoutes } from "./report-jobs/routes.ts";
import { reportRoutes } from "./reports/routes.ts";
import { routingRoutes } from "./routing/routes.ts";
import { statementMailing } from "./statements/mailer.ts";
import { statementReminders } from "./statements/reminders.ts";
import { statementRoutes } from "./statements/routes.ts";
import { syncRoutes } from "./sync/routes.ts";
import { taxYearRoutes } from "./tax-year/routes.ts";
import { teamRoutes } from "./teams/routes.ts";
import { vehicleRoutes } from "./vehicles/routes.ts";

/** Each adds its routes and hooks to the app. */
export const FEATURES: ((app: Api, context: Context) => void | Promise<void>)[] = [
  openApiRoutes,
  healthRoutes,
  aboutRoutes,
  webAppRoutes,
  accountRoutes,
  teamRoutes,
  programRoutes,
  purposeRoutes,
  repricingRoutes,
  syncRoutes,
  driveRoutes,
  binSchedule,
  nightlyBackups,
  statementMailing,
  statementRoutes,
  statementReminders,
  payrollRoutes,
  historyRoutes,
  vehicleRoutes,
  favoriteRoutes,
  preferenceRoutes,
  reportRoutes,
  relayRoutes,
  reportJobRoutes,
  taxYearRoutes,
  liveRoutes,
  routingRoutes,
];
