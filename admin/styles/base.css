@font-face {
  font-family: Figtree;
  font-weight: 400;
  src: url('@expo-google-fonts/figtree/400Regular/Figtree_400Regular.ttf');
}

@font-face {
  font-family: Figtree;
  font-weight: 500;
  src: url('@expo-google-fonts/figtree/500Medium/Figtree_500Medium.ttf');
}

@font-face {
  font-family: Figtree;
  font-weight: 600;
  src: url('@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf');
}

* {
  box-sizing: border-box;
}

html {
  color-scheme: dark;
  background: var(--gradient-0);
}

body {
  min-height: 100dvh;
  margin: 0;
  background: linear-gradient(
      var(--gradient-0),
      var(--gradient-1),
      var(--gradient-2)
    )
    fixed;
  color: var(--color-text);
  font:
    400 var(--font-body) / 1.4 Figtree,
    sans-serif;
  overflow-wrap: anywhere;
}

h1,
h2,
h3,
p,
ul,
ol,
dl,
dd {
  margin: 0;
  padding: 0;
}

h1,
h2,
h3,
strong {
  font-weight: 600;
  line-height: 1.25;
}

h1 {
  font-size: var(--font-title);
  letter-spacing: -0.4px;
}

h2 {
  font-size: var(--font-heading);
}

h3 {
  font-size: var(--font-body);
}

ul,
ol {
  list-style: none;
}

a {
  color: inherit;
}

button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

:focus-visible,
label:has(.hidden-input:focus-visible) {
  outline: 2px solid var(--color-accent);
  outline-offset: 2px;
}

h1:focus-visible {
  outline: none;
}

.lucide {
  flex: none;
  width: var(--size-iconSmall);
  height: var(--size-iconSmall);
  stroke-width: var(--size-iconStroke);
}

.secondary {
  color: var(--color-textSecondary);
  font-size: var(--font-secondary);
}

.overline {
  color: var(--color-accent);
  font-size: var(--font-label);
  font-weight: 600;
  letter-spacing: 0.9px;
  text-transform: uppercase;
}
