import type { StoreName } from "@step-league/core";
import type { ReactElement } from "react";
import { Button } from "@/shared/components/ui/Button";
import { Text } from "@/shared/components/ui/Text";
import { formatDate, localDate } from "@/shared/format/dates";
import type { OfferProps } from "./offer";
import { ProductCard } from "./ProductCard";

const PLANS = [
  { sku: "host_pro_monthly", name: "Monthly", period: "month" },
  { sku: "host_pro_yearly", name: "Yearly", period: "year" },
] as const;

const RENEWS = "Renews each month or year at the same price until you cancel";
const RENEWAL_TERMS: Record<StoreName, string> = {
  apple: `${RENEWS} in your App Store account, at least 24 hours before the period ends.`,
  google: `${RENEWS} in Google Play.`,
  local: `${RENEWS}, when bought in an app store. A test subscription ends with its period.`,
};

export function HostProCard({ shop, owned, checkout }: OfferProps): ReactElement {
  const lastDate = owned.hostProUntil && localDate(owned.hostProUntil);
  return (
    <ProductCard
      icon="infinite"
      color="accent"
      title="Host Pro"
      kind="Subscription"
      owned={lastDate && `Active until ${formatDate(lastDate)} ${lastDate.slice(0, 4)}`}
      description="Every league that you host is Pro. A league that has started stays Pro if you stop."
    >
      {shop && (
        <>
          {PLANS.filter(({ sku }) => shop.prices[sku]).map(({ sku, name, period }) => (
            <Button
              key={sku}
              label={`${name}: ${shop.prices[sku]} a ${period}`}
              variant="secondary"
              loading={checkout.running === sku}
              onPress={() => checkout.buy(shop, { sku })}
            />
          ))}
          <Text variant="caption" color="muted">
            {RENEWAL_TERMS[shop.billing.store]}
          </Text>
        </>
      )}
    </ProductCard>
  );
}
