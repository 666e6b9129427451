export interface Widgets {
  /** Fetches the widget feed and redraws the home-screen widgets. Never rejects: on failure they keep their cache. */
  refresh(): Promise<void>;
}
