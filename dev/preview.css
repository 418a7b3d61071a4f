@font-face {
  font-family: Outfit-Regular;
  src: url('../src/assets/fonts/Outfit-Regular.ttf');
}
@font-face {
  font-family: Outfit-Medium;
  src: url('../src/assets/fonts/Outfit-Medium.ttf');
}
@font-face {
  font-family: Outfit-SemiBold;
  src: url('../src/assets/fonts/Outfit-SemiBold.ttf');
}
@font-face {
  font-family: Outfit-Bold;
  src: url('../src/assets/fonts/Outfit-Bold.ttf');
}
@font-face {
  font-family: Outfit-ExtraBold;
  src: url('../src/assets/fonts/Outfit-ExtraBold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  background: #2b2d31;
  color-scheme: light dark;
}

#phone {
  display: flex;
  width: 100%;
  height: 100%;
  overflow: clip;
  user-select: none;
}

/* On a phone, a screen beneath another keeps its size. Without one, its lists would mount every row. */
#phone [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A browser scrolls on any touch drag unless the touched element opts out. */
[data-testid='drag-handle'] {
  touch-action: none;
}

#preview-panel {
  display: none;
  width: 240px;
  flex-direction: column;
  gap: 12px;
  color: #b8c0c9;
  font: 14px/1.4 Outfit-Regular;
}

#preview-panel h2 {
  margin: 0 0 -8px;
  color: #ffffff;
  font: 20px Outfit-Bold;
}

#preview-panel p {
  margin: 0;
}

#sample-button {
  min-height: 52px;
  margin-top: 8px;
  border: 0;
  border-radius: 14px;
  background: #ffcc00;
  color: #000000;
  font: 16px Outfit-SemiBold;
  cursor: pointer;
}

#sample-button:hover {
  background: #ffd940;
}

#sample-button:focus-visible {
  outline: 2px solid #ffffff;
  outline-offset: 2px;
}

#sample-button:disabled {
  opacity: 0.4;
  cursor: progress;
}

#sample-message {
  min-height: 3lh;
  font-size: 12px;
}

@media (min-width: 720px) {
  #preview-panel {
    display: flex;
  }

  #phone {
    width: 390px;
    height: min(844px, 100% - 32px);
    border-radius: 32px;
    box-shadow: 0 0 0 8px #0b0b0c;
  }
}
