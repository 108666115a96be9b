export const PaywallSheet = (): null => null;
