import { readConfig, SetupError } from "./config.ts";
import { startServer } from "./server.ts";

async function start() {
  const config = readConfig(process.env);
  const server = await startServer(config);
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => void server.stop());
  console.log(`Team Mileage is running at ${config.publicUrl ?? server.url}/app/`);
}

try {
  await start();
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
