export interface Answer<T = any> {
  status: number;
  /** Parsed when it is JSON, else the text. */
  body: T;
  headers: Headers;
}

type HeaderValues = Record<string, string>;
type Read = <T = any>(path: string, headers?: HeaderValues) => Promise<Answer<T>>;
type Send = <T = any>(path: string, body?: unknown, headers?: HeaderValues) => Promise<Answer<T>>;

export interface Client {
  get: Read;
  post: Send;
  put: Send;
  patch: Send;
  delete: Read;
}

export function createClient(url: string | (() => string), token?: string): Client {
  async function call(method: string, path: string, body: unknown, headers?: HeaderValues): Promise<Answer> {
    const response = await fetch((typeof url === "string" ? url : url()) + path, {
      method,
      redirect: "manual",
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { "content-type": "application/json" }),
        ...headers,
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = text !== "" && response.headers.get("content-type")?.includes("json");
    return { status: response.status, body: isJson ? JSON.parse(text) : text, headers: response.headers };
  }
  return {
    get: (path, headers) => call("GET", path, undefined, headers),
    post: (path, body, headers) => call("POST", path, body, headers),
    put: (path, body, headers) => call("PUT", path, body, headers),
    patch: (path, body, headers) => call("PATCH", path, body, headers),
    delete: (path, headers) => call("DELETE", path, undefined, headers),
  };
}

/** The body of an answer that must have succeeded. */
export async function ok<T = any>(call: Promise<Answer<T>>): Promise<T> {
  const { status, body } = await call;
  if (status >= 300) throw new Error(`Expected success, got ${status} ${JSON.stringify(body)}`);
  return body;
}
