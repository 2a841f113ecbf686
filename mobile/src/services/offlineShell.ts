interface ReleaseHooks {
  onNewRelease: () => void;
  /** Whether a reload would lose something typed. */
  hasUnsavedForm: () => boolean;
}

export type KeepOfflineShell = (hooks: ReleaseHooks) => void;

/** A phone has the whole app installed already, and its store brings new releases. */
export const keepOfflineShell: KeepOfflineShell = () => undefined;
