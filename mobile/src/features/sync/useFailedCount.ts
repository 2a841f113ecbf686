export const useFailedCount = (): number => 0;
