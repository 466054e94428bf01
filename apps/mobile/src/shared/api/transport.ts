import { refusalSchema } from "@step-league/core";
import { create, isCancel, type AxiosRequestConfig, type AxiosResponse } from "axios";
import { SERVER_URL } from "@/shared/config/server";
import { ApiError } from "./ApiError";

const RETRY_DELAYS_MS = [1000, 2000, 4000];

export const http = create({ baseURL: SERVER_URL, timeout: 15_000, validateStatus: null });

/** Sends a request, again after each delay while the server is unreachable or failing. */
export async function send(request: AxiosRequestConfig, retry: boolean): Promise<AxiosResponse> {
  if (!SERVER_URL) {
    const message = "This build has no server address. Build it with EXPO_PUBLIC_API_URL set.";
    throw new ApiError({ status: 0, code: "NO_SERVER", message });
  }
  for (let attempt = 0; ; attempt++) {
    const response = await http.request(request).catch((error: unknown) => {
      if (isCancel(error)) throw error;
      return null;
    });
    if (response && response.status < 400) return response;
    const failure = failureOf(response);
    const delay = RETRY_DELAYS_MS[attempt];
    if (!retry || failure.isRefusal || delay === undefined) throw failure;
    await new Promise((resolve) => setTimeout(resolve, delay));
  }
}

function failureOf(response: AxiosResponse | null): ApiError {
  if (!response) {
    const message = "Can't reach the server. Check your connection and try again.";
    return new ApiError({ status: 0, code: "NO_CONNECTION", message });
  }
  const refusal = refusalSchema.safeParse(response.data).data ?? {
    code: "BAD_ANSWER",
    message: "The server had a problem. Try again in a moment.",
  };
  const retryAfterSeconds = Number(response.headers["retry-after"]) || undefined;
  return new ApiError({ ...refusal, status: response.status, retryAfterSeconds });
}
