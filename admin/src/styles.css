@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  html {
    /* Keeps a focused field clear of the sticky header. */
    @apply scroll-pb-12 scroll-pt-36;
  }

  body {
    @apply bg-page text-sm text-body antialiased;
    overflow-wrap: anywhere;
  }

  :focus-visible {
    @apply outline outline-2 outline-offset-2 outline-primary;
  }
}
