import type { UseQueryResult } from "@tanstack/react-query";
import { useFocusEffect } from "expo-router";
import { useCallback } from "react";

/** Fetches again whenever the screen comes into view, unless a fetch is already on its way. */
export function useRefetchOnFocus({ refetch }: Pick<UseQueryResult, "refetch">): void {
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
}
