import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { chownSync, globSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { delimiter, dirname, join } from "node:path";
import pg from "pg";
import { freePort } from "./free-port.ts";

/** Debian keeps the server's programs off the PATH. */
export function findPostgres(): string | undefined {
  const folders = ["/usr/lib/postgresql/*/bin", ...(process.env.PATH ?? "").split(delimiter)];
  const [initdb] = folders.flatMap((folder) => globSync(join(folder, "initdb")));
  return initdb && dirname(initdb);
}

/** A new cluster on loopback, in a temporary folder that `stop` removes. */
export async function startPostgres({ durable, parent = tmpdir() }: { durable: boolean; parent?: string }) {
  const programs = findPostgres();
  if (!programs) throw new Error("PostgreSQL is not installed.");
  const folder = mkdtempSync(join(parent, "team-mileage-postgres-"));
  // PostgreSQL refuses to run as root.
  const nobody = process.getuid?.() === 0 ? { uid: 65534, gid: 65534 } : undefined;
  if (nobody) chownSync(folder, nobody.uid, nobody.gid);
  const run = (program: string, ...args: string[]) =>
    execFileSync(join(programs, program), ["-D", "data", ...args], {
      cwd: folder,
      stdio: "ignore",
      ...nobody,
    });

  const port = await freePort();
  const options = `-p ${port} -h 127.0.0.1 -k ${folder} -c max_connections=200 -c fsync=${durable}`;
  run("initdb", "-U", "postgres", "-A", "trust", "-E", "UTF8", "--no-locale", "--no-sync");
  const resume = () => run("pg_ctl", "-w", "-l", "log", "-o", options, "start");
  const pause = () => run("pg_ctl", "-w", "-m", "immediate", "stop");
  resume();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    pause,
    resume,
    stop() {
      pause();
      rmSync(folder, { recursive: true });
    },
  };
}

/** The address of a new, empty database in a cluster. */
export async function createDatabase(clusterUrl: string): Promise<string> {
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return new URL(name, clusterUrl).href;
}
