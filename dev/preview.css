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

/* A browser scrolls on any touch drag unless the touched element opts out. */
[data-testid='drag-handle'] {
  touch-action: none;
}

@media (min-width: 720px) {
  #phone {
    width: 390px;
    height: min(844px, 100% - 32px);
    border-radius: 32px;
    box-shadow: 0 0 0 8px #0b0b0c;
  }
}
