import { z } from "zod";

/** The `response` of a route that ends with `reply.code(204).send()`. */
export const NO_CONTENT = { 204: z.undefined() };

/** The `config` of a route that needs no token. */
export const PUBLIC = { public: true };

/** The options of a route that is no part of the API, such as a page. */
export const HIDDEN = { schema: { hide: true } };
