import type { ReactElement } from "react";
import { useLanguage } from "@/i18n";
import { Remark } from "./Remark";
import { Words } from "./Words";

export function ApproximateNotice(): ReactElement {
  const { t } = useLanguage();
  return (
    <Remark icon="info">
      <Words look="small" style={{ fontWeight: "700" }}>
        {t("route.approximate")}
      </Words>
      <Words look="small" tone="faintInk">
        {t("route.approximateWhy")}
      </Words>
    </Remark>
  );
}
