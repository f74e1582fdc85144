@font-face {
  font-family: Inter-Regular;
  font-weight: 100 900;
  src: url('../assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-Medium;
  font-weight: 100 900;
  src: url('../assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  font-weight: 100 900;
  src: url('../assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  font-weight: 100 900;
  src: url('../assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: InterDisplay-Bold;
  font-weight: 100 900;
  src: url('../assets/fonts/InterDisplay-Bold.ttf');
}

:root {
  --safe-area-top: 54px;
  --safe-area-bottom: 34px;
  font-family: Inter-Regular, sans-serif;
  text-rendering: geometricPrecision;
  -webkit-font-smoothing: antialiased;
}

@media (max-height: 700px) {
  :root {
    --safe-area-top: 24px;
    --safe-area-bottom: 16px;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  display: flex;
}

/* SafeAreaProvider measures an element padded with env(), which is 0 here. */
[style*='safe-area-inset-top'] {
  padding: var(--safe-area-top) 0 var(--safe-area-bottom) !important;
}

/* A browser scrolls clipped views to a focused element. A phone does not. */
[style*='overflow: hidden'] {
  overflow: clip !important;
}

/* A phone draws no focus ring on text fields and no permanent scroll bars. */
input,
textarea {
  outline: none;
}

#root * {
  scrollbar-width: none;
}

.startup-message {
  margin: auto;
  color: GrayText;
}
