import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useDebounce } from "use-debounce";
import { useLanguage } from "@/i18n";
import type { Reply } from "@/services/placeRouteService";
import { relay } from "@/services/relay";
import { MAX_TEXT_LENGTH } from "@/types/limits";
import type { Place } from "@/types/trip";

const MIN_CHARACTERS = 3;
const DEBOUNCE_MS = 300;
/** Each counts twice, because most Chinese, Japanese and Korean towns have names of two characters. */
const WHOLE_SYLLABLES = /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/g;

export type Suggestions = {
  status: "tooShort" | "tooLong" | "searching" | "done";
  /** While searching, this is still the reply to the text before. */
  reply?: Reply<Place[]>;
  retry: () => void;
};

function lengthFault(text: string): "tooShort" | "tooLong" | null {
  if (text.length > MAX_TEXT_LENGTH) return "tooLong";
  return text.replace(WHOLE_SYLLABLES, "xx").length < MIN_CHARACTERS ? "tooShort" : null;
}

/** Each text is a query of its own, so a late reply cannot replace a newer one. */
export function useSuggestions(typed: string): Suggestions {
  const { language } = useLanguage();
  const text = typed.trim().replace(/\s+/g, " ");
  const [settled] = useDebounce(text, DEBOUNCE_MS);
  const enabled = !lengthFault(settled);
  const { data, isFetching, refetch } = useQuery({
    queryKey: ["suggest", language, settled],
    queryFn: ({ signal }) => relay.suggest(settled, { language, signal }),
    enabled,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  const fault = lengthFault(text);
  const status = fault ?? (isFetching || text !== settled ? "searching" : "done");
  return { status, reply: enabled && !fault ? data : undefined, retry: () => void refetch() };
}
