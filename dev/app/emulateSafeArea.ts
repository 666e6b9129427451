/** Overrides the CSS `env(safe-area-inset-*)` padding that react-native-safe-area-context measures in a browser. */
export function emulateSafeArea({ top, bottom }: { top: number; bottom: number }): void {
  const style = document.createElement('style');
  style.textContent = `[style*="safe-area-inset"] { padding: ${top}px 0 ${bottom}px !important; }`;
  document.head.append(style);
}
