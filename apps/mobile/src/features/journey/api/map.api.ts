import {
  mapSheetSchema,
  pickedPlaceSchema,
  placeListSchema,
  type MapSheet,
  type Place,
  type PlacePick,
  type SheetId,
} from "@step-league/core";
import { api } from "@/shared/api/client";

export function fetchSheet({ level, column, row }: SheetId, signal: AbortSignal): Promise<MapSheet> {
  return api.get(`/map/${level}/${column}/${row}`, mapSheetSchema, { signal });
}

export async function searchPlaces(q: string, signal: AbortSignal): Promise<Place[]> {
  return (await api.get("/places", placeListSchema, { params: { q }, signal })).places;
}

export async function pickPlace(tap: PlacePick): Promise<Place> {
  return (await api.post("/places/pick", tap, pickedPlaceSchema)).place;
}
