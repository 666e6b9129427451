@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  body {
    @apply bg-page text-sm text-body antialiased;
    overflow-wrap: anywhere;
  }

  :focus-visible {
    @apply outline outline-2 outline-offset-2 outline-primary;
  }
}
