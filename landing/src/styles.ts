// The colours are the app's, from LOOK.md.
export const STYLES = `
:root {
  color-scheme: light dark;
  --page: #f9fafb; --card: #fff; --border: #e5e7eb; --outline: #85858e;
  --heading: #18181b; --body: #3f3f46; --secondary: #6b6b74;
  --primary: #0a66c2; --link: #0a66c2; --accent: #0852a1; --tint: #e8f1fb; --danger: #b91c1c;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #09090b; --card: #18181b; --border: #27272a; --outline: #71717a;
    --heading: #fafafa; --body: #d4d4d8; --secondary: #a1a1aa;
    --link: #60a8e5; --accent: #60a8e5; --tint: #12263d; --danger: #f87171;
  }
}
* { box-sizing: border-box; }
body {
  display: flex; flex-direction: column; min-height: 100vh; max-width: 44rem; margin: 0 auto; padding: 0 1.25rem;
  background: var(--page); color: var(--body); font: 1rem/1.6 system-ui, sans-serif; overflow-wrap: anywhere;
}
header { padding: 1.25rem 0; }
main { flex: 1; padding-bottom: 3rem; }
footer { padding: 1rem 0 2rem; border-top: 1px solid var(--border); color: var(--secondary); font-size: 0.875rem; }
footer nav { display: flex; flex-wrap: wrap; gap: 0 1.25rem; }
footer a { padding: 0.7rem 0; font-weight: 600; text-decoration: none; }
h1, h2, h3, dt, strong, label { color: var(--heading); }
h1 { margin: 1rem 0; font-size: clamp(1.75rem, 7vw, 2.5rem); line-height: 1.15; letter-spacing: -0.02em; }
h2 { margin: 2rem 0 0.5rem; font-size: 1.25rem; line-height: 1.3; }
p { margin: 0.75rem 0; }
a, em { color: var(--link); font-style: normal; }
:focus-visible { outline: 3px solid var(--link); outline-offset: 2px; }
.wordmark { color: var(--heading); font-size: 1.375rem; font-weight: 800; letter-spacing: -0.02em; text-decoration: none; }
.lead { color: var(--secondary); font-size: 1.125rem; }
.overline { margin: 1rem 0 -0.5rem; color: var(--link); font-size: 0.75rem; font-weight: 700; letter-spacing: 0.08em; text-transform: uppercase; }
.badge { margin-right: 0.5rem; padding: 0.35rem 0.75rem; border-radius: 1rem; background: var(--tint); color: var(--accent); font-size: 0.8125rem; font-weight: 700; }
.card { margin: 1rem 0; padding: 0.25rem 1.25rem; border: 1px solid var(--border); border-radius: 1.5rem; background: var(--card); list-style: none; }
.card > * { margin: 0; padding: 1rem 0; }
.card > * + * { border-top: 1px solid var(--border); }
.card a, dt { font-weight: 700; }
dd { margin: 0; }
label { display: block; margin: 1.5rem 0 0.375rem; font-weight: 700; }
input {
  width: 100%; min-height: 3.25rem; padding: 0 1rem; border: 1px solid var(--outline); border-radius: 1rem;
  background: var(--card); color: var(--heading); font: inherit;
}
input[aria-invalid='true'] { border: 2px solid var(--danger); }
.error { color: var(--danger); font-weight: 600; }
.button {
  display: block; width: 100%; margin: 1.5rem 0 1rem; padding: 0.95rem; border: 0; border-radius: 1rem;
  background: var(--primary); color: #fff; font: inherit; font-weight: 700; text-align: center; text-decoration: none; cursor: pointer;
}
.button:active { opacity: 0.85; }
.button.danger { background: #b91c1c; }
`;
