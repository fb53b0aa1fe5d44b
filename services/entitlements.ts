/** Whether the user has a subscription. Nothing is gated on it yet; a billing vendor would implement it. */
export interface Entitlements {
  isActive(): Promise<boolean>;
  /** Resolves to whether a subscription is active afterwards. */
  purchase(): Promise<boolean>;
  /** Brings back an earlier purchase, and resolves to whether a subscription is active afterwards. */
  restore(): Promise<boolean>;
}

export interface LocalEntitlements extends Entitlements {
  setActive(isActive: boolean): void;
}

/** Active from the start, and charges nothing. */
export function createLocalEntitlements(): LocalEntitlements {
  let isActive = true;
  let hasPurchased = false;
  return {
    isActive: async () => isActive,
    async purchase() {
      hasPurchased = true;
      isActive = true;
      return isActive;
    },
    async restore() {
      isActive ||= hasPurchased;
      return isActive;
    },
    setActive(next) {
      isActive = next;
    },
  };
}

export const entitlements = createLocalEntitlements();
