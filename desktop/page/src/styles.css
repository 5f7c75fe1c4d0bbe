@import '@fontsource/inter/latin-400.css';
@import '@fontsource/inter/latin-500.css';
@import '@fontsource/inter/latin-600.css';
@import '@fontsource/inter/latin-700.css';
@import '@fontsource/jetbrains-mono/latin-500.css';

@tailwind base;
@tailwind utilities;

@layer base {
  body {
    @apply min-h-screen bg-background text-body text-primary antialiased;
    background-image: radial-gradient(900px 420px at 85% 0, rgb(var(--accent) / 0.1), transparent);
    background-repeat: no-repeat;
  }

  :focus-visible {
    @apply outline outline-2 outline-offset-2 outline-accent-light;
  }

  @keyframes enter {
    from {
      opacity: 0;
      transform: translateY(6px);
    }
  }

  @media (prefers-reduced-motion: no-preference) {
    dialog[open],
    li {
      animation: enter 200ms ease-out;
    }
  }
}
