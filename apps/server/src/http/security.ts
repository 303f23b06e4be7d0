import helmet from "@fastify/helmet";
import type { Config } from "../config.ts";
import type { Api } from "./api.ts";

export async function addSecurityHeaders(app: Api, { tiles, publicUrl }: Config) {
  await app.register(helmet, {
    strictTransportSecurity: publicUrl?.startsWith("https:") ? { includeSubDomains: false } : false,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", "data:", "blob:", ...(tiles ? [new URL(tiles.url).origin] : [])],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });
}
