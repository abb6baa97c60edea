import type { FeedFilters } from "@tabletop/domain";
import { router, useFocusEffect, useLocalSearchParams } from "expo-router";
import { useCallback } from "react";
import { create } from "zustand";

import { onAccountChange } from "@/lib/session";

import { activeOnly, filterNames, filtersInAddress } from "./filter-facts";

export const useFilters = create<FeedFilters>(() => ({}));

export function changeFilters(changes: FeedFilters): void {
  useFilters.setState((held) => activeOnly({ ...held, ...changes }), true);
}

export function clearFilters(): void {
  useFilters.setState({}, true);
}

onAccountChange(clearFilters);

/** A link's filters replace the held ones. They then leave the address, so that the link works twice. */
export function useFiltersFromAddress(): void {
  const params = useLocalSearchParams();
  useFocusEffect(
    useCallback(() => {
      const given = filterNames.filter((name) => params[name] !== undefined);
      if (given.length === 0) return;
      useFilters.setState(filtersInAddress(params), true);
      router.setParams(Object.fromEntries(given.map((name) => [name, undefined])));
    }, [params]),
  );
}
