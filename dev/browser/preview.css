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

html {
  display: flex;
  height: 100%;
  background: #0a111d;
  color-scheme: dark;
}

body {
  width: 100%;
  height: 100%;
  margin: auto;
  overflow: hidden;
  background: #17213f;
}

#root {
  display: flex;
  height: 100%;
  overflow: hidden;
}

* {
  scrollbar-width: none;
}

/* A desktop window shows a phone-sized frame. A touch device fills its screen. */
@media (min-width: 600px) and (min-height: 560px) and (pointer: fine) {
  body {
    width: 390px;
    height: min(844px, 100% - 32px);
    border-radius: 36px;
    /* Makes the frame the containing block of modals, which are `position: fixed`. */
    contain: paint;
  }
}

.notification-banner {
  position: fixed;
  inset: 10px 10px auto;
  z-index: 10000;
  display: grid;
  gap: 2px;
  padding: 14px 18px;
  border-radius: 22px;
  background: #f4f6f8;
  color: #10344a;
  font: 15px Figtree;
  /* It covers the header, whose buttons must stay usable. */
  pointer-events: none;
}
