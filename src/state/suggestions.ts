import { useQuery } from "@tanstack/react-query";
import { useDebounce } from "use-debounce";
import { useLanguage } from "@/i18n";
import { roughly } from "@/lib";
import type { Reply } from "@/services/placeRouteService";
import { relay } from "@/services/relay";
import { isTooLong } from "@/types/limits";
import type { Place } from "@/types/trip";

const MIN_CHARACTERS = 3;
const DEBOUNCE_MS = 300;
/** Each counts twice, because most Chinese, Japanese and Korean towns have names of two characters. */
const WHOLE_SYLLABLES = /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/g;

export type Suggestions = {
  status: "tooShort" | "tooLong" | "searching" | "done";
  /** Only for the text as it stands, so that old rows are never taken for its answer. */
  reply?: Reply<Place[]>;
  retry: () => void;
};

function lengthFault(text: string): "tooShort" | "tooLong" | null {
  if (isTooLong(text)) return "tooLong";
  return text.replace(WHOLE_SYLLABLES, "xx").length < MIN_CHARACTERS ? "tooShort" : null;
}

/** Each text is a query of its own, so a late reply cannot replace a newer one. */
export function useSuggestions(typed: string, otherEnd: Place | null): Suggestions {
  const { language } = useLanguage();
  const text = typed.trim().replace(/\s+/g, " ");
  const [settled] = useDebounce(text, DEBOUNCE_MS);
  const near = otherEnd ? roughly(otherEnd) : undefined;
  const enabled = !lengthFault(settled);
  const { data, isFetching, refetch } = useQuery({
    queryKey: ["suggest", language, settled, near],
    queryFn: ({ signal }) => relay.suggest(settled, { language, near, signal }),
    enabled,
    gcTime: 0,
  });

  const fault = lengthFault(text);
  const status = fault ?? (isFetching || text !== settled ? "searching" : "done");
  return { status, reply: status === "done" ? data : undefined, retry: () => void refetch() };
}
