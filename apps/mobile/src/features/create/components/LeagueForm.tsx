import type { League } from "@step-league/core";
import { router } from "expo-router";
import { useEffect, useState, type ReactElement } from "react";
import { VisibilityNote } from "@/features/profile/components/VisibilityNote";
import { ProOfferSheet } from "@/features/store/components/ProOfferSheet";
import { useEntitlements } from "@/features/store/hooks/useEntitlements";
import { hasCode } from "@/shared/api/ApiError";
import { Notice } from "@/shared/components/feedback/Notice";
import { goBack } from "@/shared/components/layout/Header";
import { Screen } from "@/shared/components/layout/Screen";
import { Button } from "@/shared/components/ui/Button";
import { TextField } from "@/shared/components/ui/TextField";
import { routes } from "@/shared/config/routes";
import { localDate } from "@/shared/format/dates";
import { useForm } from "@/shared/hooks/useForm";
import { useLeagueToday } from "../hooks/useLeagueToday";
import { useProGate } from "../hooks/useProGate";
import { draftNeedsPro, draftSchema, type Draft, type Settings } from "../services/draft";
import { DiscardGuard } from "./DiscardGuard";
import { GoalFields } from "./GoalFields";
import { PlayerFields } from "./PlayerFields";
import { StartFields } from "./StartFields";

interface LeagueFormProps {
  title: string;
  initial: Draft;
  /** The lobby being edited; absent when creating. */
  league?: League;
  onSave: (settings: Settings) => Promise<League>;
}

export function LeagueForm({ title, initial, league, onSave }: LeagueFormProps): ReactElement {
  const [saved, setSaved] = useState<League | null>(null);
  const [zone, setZone] = useState(initial.timezone);
  const today = useLeagueToday(zone).data ?? localDate(Date.now());
  const owned = useEntitlements().data;
  const proInForce = league ? league.isPro : Boolean(owned?.hostProUntil);
  const hasPro = proInForce || Boolean(owned?.leagueProCredits);

  const form = useForm({
    // A lobby may keep a start date that has passed.
    schema: (draft) => draftSchema(draft, draft.startDate === league?.startDate ? league.startDate : today),
    initialValues: initial,
    async onSubmit(settings: Settings) {
      try {
        setSaved(await onSave(settings));
      } catch (error) {
        if (!hasCode(error, "PRO_REQUIRED")) throw error;
        gate.offer();
      }
    },
  });
  const gate = useProGate(form, hasPro);
  if (zone !== form.values.timezone) setZone(form.values.timezone);

  // It leaves a render after saving, when the guard is already down.
  const creating = !league;
  useEffect(() => {
    if (saved) (creating ? router.replace : goBack)(routes.lobby(saved.id));
  }, [saved, creating]);

  const problem = form.failure ?? form.firstError;
  return (
    <Screen
      title={title}
      back={league ? routes.lobby(league.id) : routes.home}
      footer={
        <>
          {problem && <Notice tone="danger" message={problem} />}
          {creating && form.values.hostPlays && <VisibilityNote />}
          <Button
            label={league ? "Save changes" : "Create league"}
            loading={form.submitting || saved !== null}
            onPress={form.submit}
          />
        </>
      }
    >
      <TextField
        {...form.field("name")}
        label="League name"
        icon="flag-outline"
        placeholder="Sunday Striders"
        autoCapitalize="words"
      />
      <GoalFields form={form} />
      <PlayerFields form={form} creating={creating} hasPro={hasPro} onChoose={gate.choose} />
      {hasPro && !proInForce && draftNeedsPro(form.values) && (
        <Notice
          tone="success"
          icon="star"
          message="This will be a Pro league. It uses the League Pro that you bought."
        />
      )}
      <StartFields form={form} today={today} />
      <ProOfferSheet
        visible={gate.offering}
        leagueId={league?.id}
        onClose={gate.onDeclined}
        onBought={gate.onBought}
      />
      <DiscardGuard active={form.dirty && !saved} />
    </Screen>
  );
}
