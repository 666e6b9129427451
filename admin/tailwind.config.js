/** @type {import('tailwindcss').Config} */
export default {
  content: ['./index.html', './src/**/*.tsx'],
  theme: {
    extend: {
      colors: {
        page: '#F9FAFB',
        subtle: '#F3F4F6',
        line: '#E5E7EB',
        outline: '#85858E',
        heading: '#111827',
        body: '#374151',
        secondary: '#5B6372',
        sidebar: { DEFAULT: '#111827', hover: '#1F2937', text: '#D1D5DB' },
        primary: { DEFAULT: '#2563EB', strong: '#1D4ED8', tint: '#EFF6FF' },
        danger: { DEFAULT: '#B91C1C', strong: '#991B1B', tint: '#FEE2E2' },
        warning: { DEFAULT: '#92400E', tint: '#FEF3C7' },
        success: { DEFAULT: '#166534', tint: '#DCFCE7' },
        sympathetic: { DEFAULT: '#0F766E', tint: '#DDF7F1' },
        critical: { DEFAULT: '#6D28D9', tint: '#F1EBFE' },
        dismissive: { DEFAULT: '#3F4412', tint: '#F0F1DC' },
      },
      borderColor: { DEFAULT: '#E5E7EB' },
    },
  },
};
