import { userSchema, type ProfileChange, type User } from "@step-league/core";
import { api } from "@/shared/api/client";
import { setUser } from "@/state/session.store";

function keep(user: User): User {
  setUser(user);
  return user;
}

export const fetchProfile = (): Promise<User> => api.get("/me", userSchema).then(keep);

export const changeProfile = (change: ProfileChange): Promise<User> =>
  api.patch("/me", change, userSchema).then(keep);

export const uploadPhoto = (base64: string): Promise<User> =>
  api.put("/me/photo", { image: base64 }, userSchema).then(keep);

export const removePhoto = (): Promise<User> => api.delete("/me/photo", userSchema).then(keep);
